import { useLingui } from '@lingui/react/macro';
import Database from 'lucide-react-native/icons/database';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { ValidationError } from '../../domain/ValidationError';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { EmptyState } from '../../ui/states/EmptyState';

export function LaunchFailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  return (
    <StandaloneScreen>
      <EmptyState
        icon={Database}
        tone="danger"
        title={t`Could not open your records`}
        message={
          error instanceof ValidationError
            ? describeIssue(error.issue, formatter)
            : t`Free up some storage on this phone and try again. Do not uninstall the app: that would delete your records.`
        }
        action={{ label: t`Retry`, icon: RotateCw, onPress: onRetry }}
      />
    </StandaloneScreen>
  );
}
