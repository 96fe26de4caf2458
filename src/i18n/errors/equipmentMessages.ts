import type { IssueMessages } from './issueMessages';
import type { EquipmentIssue } from '../../domain/issues/equipmentIssue';

export const EQUIPMENT_MESSAGES: IssueMessages<EquipmentIssue> = {};
