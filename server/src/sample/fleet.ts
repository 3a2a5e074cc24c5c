import { instantOf, plusDays, plusMonths } from '@fleet/core/calendar';
import type { DocumentDetail } from '@fleet/core/contract/documents';
import { HOLDER_KINDS } from '@fleet/core/contract/holders';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Actor } from '../actor';
import { newId } from '../db/columns';
import { authenticate } from '../features/accounts/authenticate';
import { hashPassword } from '../features/accounts/passwords';
import { createOrganisation } from '../features/accounts/set-up';
import { updateType } from '../features/catalogue/entries';
import { createDocument, renewDocument } from '../features/documents/create';
import { attachLocalFile } from '../features/files/attach';
import { createHolder, updateHolder } from '../features/holders/save';
import { addReminder } from '../features/reminders/writes';
import { newSecret } from '../secrets';
import type { Services } from '../services';
import { certificateFile, type SampleKind } from './files';
import {
  SAMPLE_DRIVERS,
  SAMPLE_PAPERS,
  SAMPLE_PASSWORD,
  SAMPLE_USERS,
  SAMPLE_VEHICLES,
  sampleDaysLeft,
} from './fleet-plan';

const [ADMIN, MANAGER] = SAMPLE_USERS;

async function createSampleAccounts(services: Services): Promise<Actor> {
  const { db } = services;
  const { token } = await createOrganisation(services, {
    name: 'Northway Haulage',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    admin: { name: ADMIN.name, email: ADMIN.email, password: SAMPLE_PASSWORD },
    device: { fingerprint: newSecret(), label: 'Office computer' },
  });
  const actor = await authenticate(services, token);
  if (!actor) throw new Error('The sample admin is not signed in');

  const { orgId } = actor;
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  for (const { role, name, email } of SAMPLE_USERS.slice(1)) {
    const roleId = db.selectFrom('roles').select('id').where('orgId', '=', orgId).where('name', '=', role);
    await db.insertInto('users').values({ id: newId(), orgId, roleId, name, email, passwordHash }).execute();
  }
  await db.updateTable('users').set({ skipsApproval: 1 }).where('orgId', '=', orgId).execute();
  return actor;
}

async function attachCertificate(
  services: Services,
  document: DocumentDetail,
  issuer: string,
  kind: SampleKind,
) {
  const { id: documentId, orgId, title, number, vehicles, drivers, issueDate, expiryDate } = document;
  const holders = [...vehicles, ...drivers];
  const fields = {
    Reference: number ?? '',
    'Issued to': holders.length === 1 ? (holders[0]?.name ?? '') : 'Northway Haulage',
    'Date of issue': issueDate ?? '',
    'Expiry date': expiryDate,
  };
  const path = join(services.store.stagingDir, newId());
  await writeFile(
    path,
    await certificateFile(kind, { title, issuer, fields, pages: holders.length > 1 ? 3 : 1 }),
  );
  await attachLocalFile(services, { orgId, documentId, path, fileName: `${title}.${kind}` });
}

function remindWeekBefore({ db }: Services, actor: Actor, { id, expiryDate }: DocumentDetail) {
  const sendAt = instantOf({ date: plusDays(expiryDate, -7), time: '09:00' }, actor.timeZone).toISOString();
  const recipients = [{ email: MANAGER.email, phone: '+447700900001', viaEmail: true, viaChat: true }];
  return addReminder(db, actor, { documentId: id, sendAt, recipients });
}

/** Fills the stand-in with a haulier's papers, dated from today. Gives sign-ins that work from any device. */
export async function seedSampleFleet(services: Services) {
  const { db } = services;
  const actor = await createSampleAccounts(services);
  const types = await db
    .selectFrom('types')
    .select(['id', 'name'])
    .where('orgId', '=', actor.orgId)
    .execute();
  const typeIdOf = (name: string) => types.find((type) => type.name === name)?.id ?? '';
  const period = (daysLeft: number, years: number) => {
    const expiryDate = plusDays(actor.window.today, daysLeft);
    return { expiryDate, issueDate: plusDays(plusMonths(expiryDate, -12 * years), 1) };
  };

  const holderIds = { vehicle: [] as string[], driver: [] as string[] };
  for (const kind of HOLDER_KINDS) {
    for (const { type } of SAMPLE_PAPERS[kind])
      await updateType(db, actor.orgId, typeIdOf(type), { requiredFor: kind });
    for (const [index, fields] of (kind === 'vehicle' ? SAMPLE_VEHICLES : SAMPLE_DRIVERS).entries()) {
      const holder = await createHolder(db, actor, kind, fields);
      holderIds[kind].push(holder.id);
      for (const paper of SAMPLE_PAPERS[kind]) {
        const daysLeft = sampleDaysLeft(index, paper);
        if (daysLeft === null) continue;
        const document = await createDocument(db, actor, {
          title: paper.title,
          typeId: typeIdOf(paper.type),
          number: `${paper.prefix}-${480_113 + index * 617}`,
          [`${kind}Id`]: holder.id,
          ...period(daysLeft, paper.years),
        });
        if (document.status === 'active' && index > 1) continue;
        await attachCertificate(
          services,
          document,
          paper.issuer,
          paper.files[index % paper.files.length] ?? 'pdf',
        );
        if (daysLeft > 14) await remindWeekBefore(services, actor, document);
      }
    }
  }

  const [vehicleId, ...extraVehicleIds] = holderIds.vehicle;
  const policy = {
    title: 'Fleet motor policy',
    typeId: typeIdOf('Motor insurance'),
    number: 'HV-204417',
    vehicleId,
    extraVehicleIds,
  };
  const lastYear = await createDocument(db, actor, { ...policy, ...period(48 - 365, 1) });
  const thisYear = await renewDocument(db, actor, lastYear.id, {
    ...period(48, 1),
    number: 'HV-218830',
    carryReminders: false,
  });
  const licence = await createDocument(db, actor, {
    title: 'Standard international licence',
    typeId: typeIdOf('Operator licence'),
    number: 'OB-1188204',
    ...period(610, 5),
  });
  for (const version of [lastYear, thisYear])
    await attachCertificate(services, version, 'Haven Mutual', 'pdf');
  await attachCertificate(services, licence, 'Traffic Area Office', 'pdf');
  await remindWeekBefore(services, actor, thisYear);

  const sold = await createHolder(db, actor, 'vehicle', {
    plate: 'YK15 OLD',
    make: 'DAF',
    model: 'CF',
    year: 2015,
  });
  await createDocument(db, actor, {
    title: 'Annual test certificate',
    typeId: typeIdOf('Roadworthiness test'),
    vehicleId: sold.id,
    ...period(-200, 1),
  });
  await updateHolder(db, actor, { kind: 'vehicle', id: sold.id }, { archived: true });

  return SAMPLE_USERS.map(({ role, email }) => ({ role, email, password: SAMPLE_PASSWORD }));
}
