import { sql } from 'kysely';

import { getSettings } from './getSettings';
import { type Currency, MAX_AMOUNT } from '../../domain/money';
import { MAX_CURRENCY_SYMBOL_LENGTH } from '../../domain/settings';
import { parseRequiredText } from '../../domain/textRules';
import { ValidationError } from '../../domain/ValidationError';
import { ENTRY_TABLES } from '../entries/entryRows';
import type { Database } from '../schema';
import { type DatabaseContext, runTransaction } from '../transaction';

/** True until an entry or a payment is stored or a period is closed. */
export async function canChangeCurrencyDecimals({ database }: DatabaseContext): Promise<boolean> {
  const { isLocked } = await database
    .selectNoFrom(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom('period').select('id').where('status', '=', 'closed')),
        exists(selectFrom('payment').select('id')),
        ...ENTRY_TABLES.map((table) => exists(selectFrom(table).select('id'))),
      ]).as('isLocked'),
    )
    .executeTakeFirstOrThrow();
  return !isLocked;
}

/** Rewrites rates and unit prices in the new minor unit, so that 12.00 stays 12. */
async function rescalePrices(database: Database, addedDecimals: number): Promise<void> {
  const multiplier = 10 ** Math.max(addedDecimals, 0);
  const divisor = 10 ** Math.max(-addedDecimals, 0);
  const prices = await database
    .selectFrom('rate')
    .innerJoin('worker', 'worker.id', 'rate.workerId')
    .select(['name', 'baseRate as price'])
    .unionAll(database.selectFrom('workType').select(['name', 'unitPrice as price']))
    .execute();
  for (const { name, price } of prices) {
    if (price % divisor !== 0) {
      throw new ValidationError({ code: 'priceLosesDecimals', name });
    }
    if (price * multiplier > MAX_AMOUNT) {
      throw new ValidationError({ code: 'priceTooLargeForDecimals', name });
    }
  }
  await database
    .updateTable('rate')
    .set({ baseRate: sql`baseRate * ${multiplier} / ${divisor}` })
    .execute();
  await database
    .updateTable('workType')
    .set({ unitPrice: sql`unitPrice * ${multiplier} / ${divisor}` })
    .execute();
}

/** A new symbol relabels amounts and converts nothing. */
export function updateCurrency(
  context: DatabaseContext,
  { symbol, decimals }: Currency,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const currencySymbol = parseRequiredText(symbol, MAX_CURRENCY_SYMBOL_LENGTH);
    const { currency } = await getSettings(context);
    if (decimals !== currency.decimals) {
      if (!(await canChangeCurrencyDecimals(context))) {
        throw new ValidationError({ code: 'currencyDecimalsLocked' });
      }
      await rescalePrices(context.database, decimals - currency.decimals);
    }
    await context.database
      .updateTable('settings')
      .set({ currencySymbol, currencyDecimals: decimals })
      .execute();
  });
}
