import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isConnectionError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconSource } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { StatusMessage } from '@/components/StatusMessage';
import type { QueryResult } from '@/sync/queryResult';
import { useIsOnline } from '@/sync/useIsOnline';
import { spacing } from '@/theme';

interface QueryFallbackProps {
  query: Pick<QueryResult<unknown>, 'error' | 'refetch'>;
  /** The heights of the cards that the skeleton stands in for. */
  cardHeights: readonly number[];
  /** Shows a failure as one card, for a section below other content. */
  isCompact?: boolean;
}

interface FailureDescription {
  icon: IconSource;
  title: string;
  message: string;
}

const offlineDescription: FailureDescription = {
  icon: WifiOff,
  title: "You're offline",
  message: "This will load as soon as you're back online.",
};

function describeError(error: Error): FailureDescription {
  const icon = isConnectionError(error) ? CloudOff : CloudAlert;
  return { icon, title: "Couldn't load this", message: getErrorMessage(error) };
}

/** What a screen shows while `query` has no data: a skeleton, an error or the offline message. */
export function QueryFallback({
  query,
  cardHeights,
  isCompact = false,
}: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  const errorDescription = query.error && describeError(query.error);
  const failure = isOnline ? errorDescription : offlineDescription;
  if (!failure) return <Skeleton cardHeights={cardHeights} />;

  const retryButton = <Button label="Retry" variant="secondary" onPress={() => query.refetch()} />;
  if (isCompact) {
    return (
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon={failure.icon} />}
          title={failure.title}
          subtitle={failure.message}
        />
        {retryButton}
      </Card>
    );
  }
  return (
    <StatusMessage
      drawing={<Illustration icon={failure.icon} />}
      title={failure.title}
      message={failure.message}
    >
      {retryButton}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  // ListRow brings vertical padding of its own.
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
