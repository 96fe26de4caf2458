import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Forward from 'lucide-react-native/icons/forward';
import Wallet from 'lucide-react-native/icons/wallet';

import type { PaymentStatus } from '../../domain/pay/balance';
import type { IconTileProps } from '../../ui/IconTile';

export const PAYMENT_STATUS_ICONS = {
  unpaid: { icon: Wallet, tone: 'warning' },
  partlyPaid: { icon: Wallet, tone: 'warning' },
  paid: { icon: CircleCheck, tone: 'primary' },
  owes: { icon: CircleAlert, tone: 'danger' },
  debtCarried: { icon: Forward, tone: 'neutral' },
  nothingDue: { icon: Wallet, tone: 'neutral' },
} as const satisfies Record<PaymentStatus, IconTileProps>;
