import { msg } from '@lingui/core/macro';

import { deleteRate } from '../../database/workers/correctRate';
import { replaceRateHistories } from '../../database/workers/editRateHistories';

export const RATE_DELETION = {
  deleteRecord: deleteRate,
  restoreRecord: replaceRateHistories,
  message: msg`Rate deleted`,
};
