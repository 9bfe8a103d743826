import { getJstDay } from '@hakobicho/domain/dates';
import { getAmountDue, UNPAID_STATUSES } from '@hakobicho/domain/invoicing/status';
import { formatYen } from '@hakobicho/domain/money';
import {
  getDueRange,
  getDueTime,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSubject,
  type TimeRange,
} from '@hakobicho/domain/notifications/reminders';
import { APPOINTMENT_DEADLINE, getRefresherDueDay } from '@hakobicho/domain/safety/safetyManager';
import { and, between, eq, inArray, isNotNull, isNull, not, notExists, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../database/connection';
import { businesses, memberships } from '../models/businesses';
import { invoices } from '../models/invoices';
import { safetyManagers } from '../models/safetyCompliance';
import { shifts } from '../models/shifts';
import { subscriptions } from '../models/subscriptions';
import { vehicles } from '../models/vehicles';

interface SubjectQuery {
  db: Db;
  dueRange: TimeRange;
  /** Limits the result to one user's reminders. */
  recipientId?: string;
}

type Subject = Omit<ReminderSubject, 'kind'>;

const isServingManager = and(isNull(safetyManagers.deletedAt), isNull(safetyManagers.dismissedOn));

function filterByAdmin({ db, recipientId }: SubjectQuery, businessId: PgColumn): SQL | undefined {
  if (!recipientId) return undefined;
  const ownedBusinessIds = db
    .select({ id: memberships.businessId })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, recipientId),
        eq(memberships.role, 'admin'),
        eq(memberships.status, 'active'),
      ),
    );
  return inArray(businessId, ownedBusinessIds);
}

function filterByDueDay({ dueRange }: SubjectQuery, dueDay: PgColumn): SQL {
  return between(dueDay, getJstDay(dueRange.from), getJstDay(dueRange.to));
}

function listShifts({ db, dueRange, recipientId }: SubjectQuery): Promise<Subject[]> {
  const { businessId, id, driverUserId, start } = shifts;
  return db
    .select({ businessId, id, userId: driverUserId, dueAt: start })
    .from(shifts)
    .innerJoin(memberships, and(eq(memberships.businessId, businessId), eq(memberships.userId, driverUserId)))
    .where(
      and(
        between(start, dueRange.from, dueRange.to),
        isNull(shifts.deletedAt),
        isNull(shifts.declinedAt),
        eq(memberships.status, 'active'),
        recipientId ? eq(memberships.userId, recipientId) : undefined,
      ),
    );
}

async function listUnpaidInvoices(query: SubjectQuery): Promise<Subject[]> {
  const { businessId, id, dueDate, clientName, number, total, paidAmount } = invoices;
  const rows = await query.db
    .select({ businessId, id, dueDate, clientName, number, total, paidAmount })
    .from(invoices)
    .where(
      and(
        inArray(invoices.status, UNPAID_STATUSES),
        filterByDueDay(query, dueDate),
        filterByAdmin(query, businessId),
      ),
    )
    .orderBy(businessId, number);
  return rows.map((row) => ({
    businessId: row.businessId,
    id: row.id,
    dueAt: getDueTime(row.dueDate),
    label: `${row.number} ${row.clientName} ${formatYen(getAmountDue(row))}`,
  }));
}

async function listExpiringVehicles(
  query: SubjectQuery,
  field: 'shakenExpiresOn' | 'insuranceExpiresOn',
): Promise<Subject[]> {
  const { businessId, id, plate, deletedAt, archivedAt } = vehicles;
  const rows = await query.db
    .select({ businessId, id, label: plate, dueDay: vehicles[field] })
    .from(vehicles)
    .where(
      and(
        filterByDueDay(query, vehicles[field]),
        isNull(deletedAt),
        isNull(archivedAt),
        filterByAdmin(query, businessId),
      ),
    );
  return rows.flatMap(({ dueDay, ...row }) => (dueDay ? { ...row, dueAt: getDueTime(dueDay) } : []));
}

async function listMissingAppointments(query: SubjectQuery): Promise<Subject[]> {
  const { db, dueRange } = query;
  const dueAt = getDueTime(APPOINTMENT_DEADLINE);
  if (dueAt < dueRange.from || dueAt > dueRange.to) return [];
  const servingManagers = db
    .select({ id: safetyManagers.id })
    .from(safetyManagers)
    .where(and(eq(safetyManagers.businessId, businesses.id), isServingManager));
  const rows = await db
    .select({ id: businesses.id })
    .from(businesses)
    .where(and(notExists(servingManagers), filterByAdmin(query, businesses.id)));
  return rows.map(({ id }) => ({ businessId: id, id, dueAt }));
}

/** Ignores `dueRange`, because the due day is computed and not stored. */
async function listManagerRefreshers(query: SubjectQuery): Promise<Subject[]> {
  const { businessId, id, name, appointedOn, refreshers, isOperationsManager, dismissedOn } = safetyManagers;
  const rows = await query.db
    .select({ businessId, id, name, appointedOn, refreshers, isOperationsManager, dismissedOn })
    .from(safetyManagers)
    .where(and(isServingManager, filterByAdmin(query, businessId)));
  return rows.flatMap((row) => {
    const dueDay = getRefresherDueDay(row);
    return dueDay
      ? { businessId: row.businessId, id: row.id, label: row.name, dueAt: getDueTime(dueDay) }
      : [];
  });
}

function listRenewingTrials(query: SubjectQuery): Promise<Subject[]> {
  const { businessId, expiresAt, isTrial, isReplaced, renewalPlan } = subscriptions;
  return query.db
    .select({ businessId, id: businessId, dueAt: expiresAt })
    .from(subscriptions)
    .where(
      and(
        eq(isTrial, true),
        not(isReplaced),
        isNotNull(renewalPlan),
        between(expiresAt, query.dueRange.from, query.dueRange.to),
        filterByAdmin(query, businessId),
      ),
    );
}

const SUBJECT_QUERIES: Record<ReminderKind, (query: SubjectQuery) => Promise<Subject[]>> = {
  shift: listShifts,
  invoice: listUnpaidInvoices,
  vehicle_shaken: (query) => listExpiringVehicles(query, 'shakenExpiresOn'),
  vehicle_insurance: (query) => listExpiringVehicles(query, 'insuranceExpiresOn'),
  manager_appointment: listMissingAppointments,
  manager_refresher: listManagerRefreshers,
  trial: listRenewingTrials,
};

/** Every subject that can have a current reminder in `range`, for `recipientId` or else for all users. */
export async function listReminderSubjects(
  db: Db,
  range: TimeRange,
  recipientId?: string,
): Promise<ReminderSubject[]> {
  const subjectsByKind: ReminderSubject[][] = [];
  // Sequential, so that one caller never occupies most of the connection pool.
  for (const kind of REMINDER_KINDS) {
    const subjects = await SUBJECT_QUERIES[kind]({ db, dueRange: getDueRange(kind, range), recipientId });
    subjectsByKind.push(subjects.map((subject) => ({ ...subject, kind })));
  }
  return subjectsByKind.flat();
}
