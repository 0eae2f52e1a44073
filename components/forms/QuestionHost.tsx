import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Layer } from '@/components/ui/Layer';
import { Text } from '@/components/ui/Text';
import { useFailureText } from '@/components/ui/use-failure';
import { useQuestion } from '@/lib/stores/question-store';

/** Asks an action's question above whatever sheet or dialog is open, which stays as it is. */
export function QuestionHost({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { asked } = useQuestion();
  return (
    <>
      <Layer covered={Boolean(asked)}>{children}</Layer>
      {asked && (
        <Dialog
          title={t('common.question.title')}
          cancelLabel={t('common.question.no')}
          actions={
            <Button
              kind="filled"
              label={t('common.question.yes')}
              onPress={() => asked.answer(true)}
              testID="confirm"
            />
          }
          onCancel={() => asked.answer(false)}
          testID="question"
        >
          <Text tone="neutral">{failureText(asked.question)}</Text>
        </Dialog>
      )}
    </>
  );
}
