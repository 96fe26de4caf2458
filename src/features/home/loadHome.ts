import {
  type EquipmentSummary,
  getEquipmentSummary,
} from '../../database/equipment/getEquipmentSummary';
import { getHomeSummary, type HomeSummary } from '../../database/payroll/getHomeSummary';
import type { DatabaseContext } from '../../database/transaction';

export type HomeData = HomeSummary & { equipment: EquipmentSummary };

export async function loadHome(context: DatabaseContext): Promise<HomeData> {
  return { ...(await getHomeSummary(context)), equipment: await getEquipmentSummary(context) };
}
