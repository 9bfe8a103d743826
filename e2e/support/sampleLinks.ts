import { listScreenLinks } from './screenLinks';

/** The table and condition that supply `:id`, by the start of the link pattern. The first match applies. */
const ID_SOURCES = {
  'invoices/:id/receipt': `invoices where status = 'paid'`,
  invoices: `invoices where status = 'issued'`,
  'contracts/:id/': `contracts where status = 'draft'`,
  contracts: `contracts where status = 'signed'`,
  'received-contracts': `(select public_id as id, status, counterparty_email from contracts) received
    where status = 'sent' and counterparty_email = '$EMAIL'`,
  jobs: `jobs where status = 'open' and poster_business_id <> '$BUSINESS'`,
  statements: `payment_statements where status = 'sent' and driver_user_id = '$DRIVER'`,
  payees: `users where id = '$DRIVER'`,
  drivers: `users where id = '$DRIVER'`,
  'roll-calls': `roll_calls where driver_user_id = '$DRIVER'`,
  inspections: `inspections where driver_user_id = '$DRIVER'`,
  trips: `trips where driver_user_id = '$DRIVER'`,
  shifts: `shifts where driver_user_id = '$DRIVER'`,
  inquiries: `inquiries where driver_user_id = '$DRIVER'`,
};

const FIXED_PARAMS = {
  email: 'taro@example.com',
  kind: 'vehicles',
  month: '2026-03',
  question: 'filing',
  token: 'unknown',
  year: '2026',
};

function fillFixedParams(pattern: string) {
  return `/${pattern}`
    .replace('summary/:id', 'summary/:month')
    .replace('forms/:kind', 'forms/income_return')
    .replace(/\/:\w+\?/g, '')
    .replace(/:(\w+)/g, (param, name) => FIXED_PARAMS[name] ?? param);
}

/** Paths for `audiences`, in which only record ids are still parameters. */
export function listPaths(audiences: string[]) {
  return listScreenLinks()
    .filter(({ audience }) => audiences.includes(audience))
    .map(({ pattern }) => fillFixedParams(pattern));
}

export const listPathsWithoutIds = (audiences: string[]) =>
  listPaths(audiences).filter((path) => !path.includes(':'));

/** Replaces the id parameters in `path` with records of the sample business. */
export async function fillSampleIds(path: string, { server, owner, drivers: [driver] }) {
  async function selectId(source) {
    const query = `select id from ${source} limit 1`
      .replace('$DRIVER', driver.user.id)
      .replace('$EMAIL', driver.user.email)
      .replace('$BUSINESS', owner.businessId);
    const [row] = (await server.services.db.execute(query)).rows;
    if (!row) throw new Error(`The sample data has no row for ${path}`);
    return row.id;
  }

  if (!path.includes(':id')) return path.replace(':userId', driver.user.id);
  const id = await selectId(Object.entries(ID_SOURCES).find(([prefix]) => path.startsWith(`/${prefix}`))[1]);
  const paymentId = path.includes(':paymentId') && (await selectId(`payments where invoice_id = '${id}'`));
  return path.replace(':id', id).replace(':paymentId', paymentId);
}
