import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSetAsideCount } from '@/lib/hooks/use-review';

export function ReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useSetAsideCount();
  if (count === 0) return null;
  return (
    <Notice
      message={t('data.review.notice', { count })}
      onPress={() => router.push('/review')}
      testID="review-notice"
    />
  );
}
