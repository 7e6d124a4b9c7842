import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getErrorMessage, getProblem, isNetworkError } from '../../api/errors';
import { verifySignInCode } from '../../api/generated';
import { requestSignInCodeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { Banner, Button, Column, Row, Text, TextLink } from '../../components';
import { useSession } from '../../context/AppStoresContext';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { SignInLayout } from './SignInLayout';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onNoOrganization: () => void;
}

export function CodeStep({ email, onChangeEmail, onNoOrganization }: CodeStepProps): ReactElement {
  const { haptics } = useServices();
  const { startSession } = useSession();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - sentAtMs) / 1000));

  const verification = useMutation({
    mutationFn: async (enteredCode: string) => {
      const { data } = await verifySignInCode({ body: { email, code: enteredCode } });
      await startSession(data.token);
    },
    onError: (error) => {
      haptics.playFeedback('error');
      const problem = getProblem(error);
      if (problem?.errorCode === 'noOrganization') onNoOrganization();
      if (problem?.status === 422) setCode('');
    },
  });

  const resend = useMutation({
    ...requestSignInCodeMutation(),
    onSuccess: () => {
      setSentAtMs(Date.now());
      setCode('');
      verification.reset();
    },
  });

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    verification.reset();
    resend.reset();
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
  }

  const error = resend.error ?? verification.error;
  const isCodeExpired = getProblem(verification.error)?.errorCode === 'codeExpired';
  const remainingSeconds = isCodeExpired ? 0 : RESEND_DELAY_SECONDS - elapsedSeconds;

  return (
    <SignInLayout
      title="Check your email"
      description={
        <Column gap="xxs">
          <Text color="textSecondary">We sent a six-digit code to</Text>
          <Row gap="sm">
            <Text variant="bodyStrong" style={{ flexShrink: 1 }}>
              {email}
            </Text>
            <TextLink label="Change" aria-label="Change email" onPress={onChangeEmail} />
          </Row>
        </Column>
      }
    >
      <CodeInput
        code={code}
        hasError={getProblem(verification.error)?.status === 422}
        onChange={changeCode}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {resend.isSuccess && <Banner tone="success" message="We sent you a new code." />}
      <Button
        label={isNetworkError(verification.error) ? 'Retry' : 'Sign in'}
        disabled={code.length < CODE_LENGTH}
        loading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      {remainingSeconds > 0 ? (
        <Text variant="caption" color="textSecondary" align="center">
          Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          loading={resend.isPending}
          onPress={() => resend.mutate({ body: { email } })}
        />
      )}
    </SignInLayout>
  );
}
