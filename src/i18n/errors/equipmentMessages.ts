import { msg } from '@lingui/core/macro';

import type { IssueMessages } from './issueMessages';
import type { EquipmentIssue } from '../../domain/issues/equipmentIssue';

export const EQUIPMENT_MESSAGES: IssueMessages<EquipmentIssue> = {
  equipmentCodeTaken: ({ equipmentCode, equipmentName }) =>
    msg`The code ${equipmentCode} is already used for “${equipmentName}”.`,
  responsibleWorkerArchived: ({ workerName }) =>
    msg`${workerName} is archived and cannot be given equipment.`,
};
