import type { PropsWithChildren, ReactNode } from 'react';
import { Logo } from '../../components/art/Logo';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import type { useFormSubmit } from '../../components/form/useFormSubmit';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  intro: string;
  submitLabel: string;
  submission: ReturnType<typeof useFormSubmit>;
}

export function AuthForm({
  title,
  intro,
  submitLabel,
  submission,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Screen
      title={title}
      footer={
        <Button label={submitLabel} isLoading={submission.isSubmitting} onPress={submission.submitForm} />
      }
    >
      <Box className="gap-4 p-2">
        <Logo />
        <Text className="text-muted">{intro}</Text>
        {children}
        {submission.errorMessage !== undefined && <Notice tone="danger" message={submission.errorMessage} />}
      </Box>
    </Screen>
  );
}
