export type EquipmentIssue = never;
