import { Redirect, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';

import { CODE_LENGTH, parseCode, parseEmail } from '@rules/input';

import { isConnectionError } from '@/api/ApiError';
import { createApi } from '@/api/createApi';
import { getSignInErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CodeField } from '@/components/CodeField';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { useExclusiveAction } from '@/components/useExclusiveAction';
import { useSplashScreenDismissal } from '@/features/shell/useSplashScreenDismissal';
import { codeErrors } from '@/format/inputErrors';
import { formatDuration } from '@/format/numbers';
import { useServices } from '@/services/ServicesContext';

import { useAuth } from './AuthContext';
import { useCountdown } from './useCountdown';

/** The server sends one code a minute to an address. */
const RESEND_DELAY_SECONDS = 60;

function SignInCodeForm({ email }: { email: string }): ReactNode {
  const { clock, haptics, network } = useServices();
  const { completeSignIn } = useAuth();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [codeText, setCodeText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [wasResent, setWasResent] = useState(false);
  const api = createApi(network);

  const { isRunning: isVerifying, runAction: verifyCode } = useExclusiveAction(
    async (text: string) => {
      const code = parseCode(text);
      setErrorMessage(code.isValid ? null : codeErrors[code.issue]);
      if (!code.isValid) return;
      try {
        const timezone = clock.getTimeZone();
        const { token, profile } = await api.createToken({ email, code: code.value, timezone });
        await completeSignIn(token, profile);
      } catch (error) {
        haptics.play('warning');
        setErrorMessage(getSignInErrorMessage(error));
        // A refused code is cleared, so that the next one can be typed or pasted at once.
        if (!isConnectionError(error)) setCodeText('');
      }
    },
  );

  function changeCode(text: string): void {
    setCodeText(text);
    setErrorMessage(null);
    if (text.length === CODE_LENGTH) verifyCode(text);
  }

  async function resendCode(): Promise<void> {
    try {
      await api.requestCode(email);
      changeCode('');
      setWasResent(true);
      restartCountdown();
    } catch (error) {
      setErrorMessage(getSignInErrorMessage(error));
    }
  }

  return (
    <Screen
      header={<Header title="Check your inbox" onBack={navigateBack} />}
      footer={
        <Button label="Sign in" isLoading={isVerifying} onPress={() => verifyCode(codeText)} />
      }
    >
      <Card variant="hero">
        <ListRow
          leading={<Icon source={MailCheck} size={36} color="accent" strokeWidth={1.8} />}
          title={email}
          subtitle={`We sent you a ${wasResent ? 'new ' : ''}code. It works for 10 minutes.`}
        />
      </Card>
      <CodeField
        label="6-digit code"
        hint="Can't find it? Look in your spam folder."
        value={codeText}
        error={errorMessage}
        onChange={changeCode}
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={
          remainingSeconds > 0
            ? `Send a new code in ${formatDuration(remainingSeconds)}`
            : 'Send a new code'
        }
        variant="plain"
        isDisabled={remainingSeconds > 0}
        onPress={resendCode}
      />
    </Screen>
  );
}

export function SignInCodeScreen(): ReactNode {
  const params = useLocalSearchParams();
  const email = parseEmail(String(params.email));
  useSplashScreenDismissal();
  return email.isValid ? <SignInCodeForm email={email.value} /> : <Redirect href="/sign-in" />;
}
