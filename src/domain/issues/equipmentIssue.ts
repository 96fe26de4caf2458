export type EquipmentIssue =
  | { code: 'equipmentCodeTaken'; equipmentCode: string; equipmentName: string }
  | { code: 'responsibleWorkerArchived'; workerName: string };
