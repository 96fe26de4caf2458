import { useLingui } from '@lingui/react/macro';

import { useServices } from '../services/ServicesContext';

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useLingui();
  const { showDialog } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel = t`Cancel`, isDestructive }) => {
    const action = { label: confirmLabel, value: true, isDestructive };
    return (await showDialog({ title, message, cancelLabel, actions: [action] })) === true;
  };
}
