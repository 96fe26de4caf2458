import { useLingui } from '@lingui/react/macro';
import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { EmptyState } from '../../ui/states/EmptyState';
import type { RestartNotice } from '../shared/StorageContext';
import { useFeedback } from '../shared/useFeedback';

export const RestartNoticeContext = createContext<RestartNotice | null>(null);

/** Reports the operation that caused a restart: success as a toast, failure until dismissed. */
export function RestartNoticeOutlet({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { showSuccess } = useFeedback();
  const notice = useContext(RestartNoticeContext);
  const [isDismissed, setIsDismissed] = useState(false);

  const reportSuccess = useEffectEvent(() => {
    if (notice && !notice.isError) {
      showSuccess(t(notice.message));
    }
  });
  useEffect(() => reportSuccess(), []);

  if (!notice?.isError || isDismissed) {
    return children;
  }
  return (
    <StandaloneScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t(notice.message)}
        message={t`The phone’s storage is full or busy. Nothing was changed.`}
        action={{ label: t`Go to Home`, icon: House, onPress: () => setIsDismissed(true) }}
      />
    </StandaloneScreen>
  );
}
