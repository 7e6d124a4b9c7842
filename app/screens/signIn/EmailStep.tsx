import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getProblem, isNetworkError } from '../../api/errors';
import { requestSignInCode } from '../../api/generated';
import { Banner, Button, ErrorBanner, Icon, Row, Text, TextField } from '../../components';
import { useSession } from '../../context/AppStoresContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { createEmailSchema } from '../../utils/formSchemas';
import { SignInLayout } from './SignInLayout';

const schema = z.object({ email: createEmailSchema('Enter your work email') });

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { wasRevoked } = useSession();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: defaultEmail } });
  const { submitForm, isSubmitting, error } = useFormSubmission({
    form,
    onSubmit: async ({ email }) => {
      await requestSignInCode({ body: { email } });
      return email;
    },
    onSuccess: onCodeSent,
  });

  return (
    <SignInLayout
      title="Welcome to Lintel"
      description="Punch in, carry your access card and book visitors. Sign in with your work email."
      footer={
        <Row gap="sm" justify="center">
          <Icon name="lock-closed-outline" size={16} />
          <Text variant="caption" color="textSecondary" style={{ flexShrink: 1 }}>
            No password. We email you a code.
          </Text>
        </Row>
      }
    >
      {wasRevoked && <Banner message="You were signed out. Sign in again to continue." />}
      <TextField
        control={form.control}
        name="email"
        label="Work email"
        placeholder="name@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
      <Button
        label={isNetworkError(error) ? 'Retry' : 'Send code'}
        loading={isSubmitting}
        onPress={submitForm}
      />
      {getProblem(error)?.errorCode === 'tooManyCodes' && (
        <Button
          label="Enter the latest code"
          variant="secondary"
          onPress={() => void form.handleSubmit(({ email }) => onCodeSent(email))()}
        />
      )}
    </SignInLayout>
  );
}
