import { useLingui } from '@lingui/react/macro';
import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { EmptyState } from '../../ui/states/EmptyState';

export function RecoveryScreen({
  error,
  onRecover,
}: {
  error: unknown;
  onRecover: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.captureError(error), [crashReporter, error]);
  return (
    <StandaloneScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t`Something went wrong`}
        message={t`This screen stopped working. Everything you saved is still here.`}
        action={{ label: t`Go to Home`, icon: House, onPress: onRecover }}
      />
    </StandaloneScreen>
  );
}
