import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { parseEmail } from '@rules/input';

import { hasErrorCode } from '@/api/ApiError';
import { createApi } from '@/api/createApi';
import { getSignInErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useExclusiveAction } from '@/components/useExclusiveAction';
import { useSplashScreenDismissal } from '@/features/shell/useSplashScreenDismissal';
import { emailErrors } from '@/format/inputErrors';
import { useServices } from '@/services/ServicesContext';

import { useAuth } from './AuthContext';
import { SignInHero } from './SignInHero';

function openCodeScreen(email: string): void {
  // `useLocalSearchParams` decodes a value a second time, and an address may contain "%".
  router.navigate({ pathname: '/sign-in-code', params: { email: encodeURIComponent(email) } });
}

export function SignInScreen(): ReactNode {
  const { network } = useServices();
  const { signOutReason } = useAuth();
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A limit on sending means that an earlier code went to this address, and may still be valid.
  const [rateLimitedEmail, setRateLimitedEmail] = useState<string | null>(null);
  useSplashScreenDismissal();

  function changeEmail(text: string): void {
    setEmailText(text);
    setErrorMessage(null);
    setRateLimitedEmail(null);
  }

  const { isRunning: isSending, runAction: sendCode } = useExclusiveAction(async () => {
    const email = parseEmail(emailText);
    setErrorMessage(email.isValid ? null : emailErrors[email.issue]);
    if (!email.isValid) return;
    // The next screen's KeyboardAvoidingView would not make room for a keyboard that is already open.
    Keyboard.dismiss();
    try {
      await createApi(network).requestCode(email.value);
      openCodeScreen(email.value);
    } catch (error) {
      setErrorMessage(getSignInErrorMessage(error));
      if (hasErrorCode(error, 'rateLimited')) setRateLimitedEmail(email.value);
    }
  });

  return (
    <Screen
      footer={
        <>
          <TextField
            label="E-mail"
            placeholder="name@example.com"
            value={emailText}
            error={errorMessage}
            onChangeText={changeEmail}
            onSubmitEditing={sendCode}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button label="Send me a code" isLoading={isSending} onPress={sendCode} />
          {rateLimitedEmail === null ? (
            <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
              No password. We e-mail you a 6-digit code.
            </Text>
          ) : (
            <Button
              label="I already have a code"
              variant="plain"
              onPress={() => openCodeScreen(rateLimitedEmail)}
            />
          )}
        </>
      }
    >
      {signOutReason === 'tokenRejected' && (
        <Notice
          tone="warning"
          message="You've been signed out. Sign in again to carry on. Your workouts are safe."
        />
      )}
      {signOutReason === 'accountDeleted' && (
        <Notice tone="success" message="Your account and all its data have been deleted." />
      )}
      <SignInHero />
    </Screen>
  );
}
