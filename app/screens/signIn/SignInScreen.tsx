import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { createQueryClient } from '../../api/queries';
import { Button, IconCircle } from '../../components';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';

type Step = 'email' | 'code' | 'noOrganization';

export function SignInScreen(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [step, setStep] = useState<Step>('email');
  const [email, setEmail] = useState('');

  useAndroidBack(step !== 'email', () => setStep('email'));

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  return (
    <QueryClientProvider client={queryClient}>
      {/* Around all steps, since the view misses a keyboard that opened before its mount. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {step === 'email' && <EmailStep defaultEmail={email} onCodeSent={showCodeStep} />}
        {step === 'code' && (
          <CodeStep
            email={email}
            onChangeEmail={() => setStep('email')}
            onNoOrganization={() => setStep('noOrganization')}
          />
        )}
        {step === 'noOrganization' && (
          <SignInLayout
            icon={<IconCircle icon="mail-unread-outline" tone="info" size={64} />}
            title="Ask your admin for an invite"
            description={`${email} isn’t part of a workplace on Lintel yet. Once your admin adds you, sign in here with that address.`}
          >
            <Button label="Use another email" onPress={() => setStep('email')} />
          </SignInLayout>
        )}
      </KeyboardAvoidingView>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
