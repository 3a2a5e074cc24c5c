import { dateAt, plusDays } from '@fleet/core/calendar';
import { comingSpanOf, countByMonth, OUTLOOK_GOOD_FOR_DAYS } from '@fleet/core/outlook';
import { countByStatus, STATUSES, statusWindow } from '@fleet/core/status';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';

const server = serverForFile();

const ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'UTC',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
// Around clock changes, a leap day and a new year.
const MOMENTS = [
  '2027-03-14T10:00Z',
  '2027-03-28T01:00Z',
  '2027-09-05T04:00Z',
  '2027-10-31T01:00Z',
  '2028-02-29T00:00Z',
  '2027-12-31T12:00Z',
];

const pick = fc.nat(50);
const offset = fc.oneof(fc.integer({ min: -3, max: 8 }), fc.integer({ min: -500, max: 600 }));
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'create',
      'create',
      'create',
      'edit',
      'renew',
      'renew',
      'archive',
      'delete',
      'link',
      'unlink',
      'exempt',
      'require',
      'move',
    ),
    document: pick,
    holder: pick,
    type: pick,
    holders: fc.subarray([0, 1, 2, 3]),
    expiry: offset,
    issue: fc.option(offset, { freq: 2 }),
  }),
  { minLength: 15, maxLength: 30 },
);

/** Plays steps against the API and, for each that it accepts, against plain arrays. */
async function play(org, today, script) {
  const types = (await org.get('/types?limit=3')).body.items;
  const holders = [];
  for (const [kind, fields] of [
    ['vehicle', { plate: 'V1' }],
    ['vehicle', { plate: 'V2' }],
    ['driver', { name: 'D1' }],
    ['driver', { name: 'D2' }],
  ]) {
    const { id } = await org.create(`/${kind}s`, fields);
    holders.push({ id, kind, path: `/${kind}s/${id}`, archived: false, exempt: [] });
  }
  let documents = [];

  for (const step of script) {
    const [document, holder, type] = [
      documents[step.document % documents.length],
      holders[step.holder % 4],
      types[step.type % 3],
    ];
    const linked = step.holders.map((index) => holders[index]);
    const idsOf = (kind) => linked.filter((each) => each.kind === kind).map(({ id }) => id);
    const links = {
      vehicleId: idsOf('vehicle')[0] ?? null,
      extraVehicleIds: idsOf('vehicle').slice(1),
      driverId: null,
      extraDriverIds: idsOf('driver'),
    };
    const period = {
      expiryDate: plusDays(today, step.expiry),
      issueDate: step.issue === null ? null : plusDays(today, Math.min(step.issue, step.expiry)),
    };
    const state = { ...period, type, linked };
    const path = `/documents/${document?.id}`;
    const accepted = async (call, refusals = []) => {
      const { status, body } = await call;
      expect([200, 201, 204, ...refusals]).toContain(status);
      return status < 300 && (body || true);
    };

    if (step.action === 'create' || !document) {
      const { id } = await org.addDocument({ ...period, ...links, typeId: type.id });
      documents.push({ id, chain: id, ...state });
    } else if (step.action === 'edit') {
      if (await accepted(org.patch(path, { ...period, ...links, typeId: type.id }), [400]))
        Object.assign(document, state);
    } else if (step.action === 'renew') {
      const renewed = await accepted(org.post(`${path}/renew`, period), [400, 409]);
      if (renewed) documents.push({ ...document, ...period, id: renewed.id });
    } else if (step.action === 'delete') {
      await accepted(org.delete(path));
      documents = documents.filter((each) => each !== document);
    } else if (step.action === 'archive') {
      await accepted(org.patch(holder.path, { archived: (holder.archived = !holder.archived) }));
    } else if (step.action === 'exempt') {
      await accepted(org.patch(holder.path, { exemptTypeIds: (holder.exempt = [type.id]) }));
    } else if (step.action === 'require') {
      await accepted(org.patch(`/types/${type.id}`, { requiredFor: (type.requiredFor = holder.kind) }));
    } else if (step.action === 'move') {
      const target = holders[(step.holder % 4) ^ 1];
      await accepted(org.post(`${holder.path}/move-documents`, { toId: target.id }));
      for (const each of documents) each.linked = each.linked.map((one) => (one === holder ? target : one));
    } else {
      const others = document.linked.filter((each) => each !== holder);
      await accepted(org[step.action === 'link' ? 'put' : 'delete'](holder.path + path));
      document.linked = step.action === 'link' ? [...others, holder] : others;
    }
  }
  return { documents, holders, types };
}

async function allPages(org, filters) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await org.get(`/documents?${new URLSearchParams({ ...filters, limit: 4, cursor })}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

const ids = (items) => items.map(({ id }) => id).sort();

/** Compares every list and count with what the rules, written out plainly here, say of the arrays. */
async function expectAgreement(org, { documents, holders, types }, today, soonDays) {
  const statusOf = ({ expiryDate }) =>
    expiryDate < today ? 'expired' : expiryDate <= plusDays(today, soonDays) ? 'expiringSoon' : 'active';
  const countsOf = (some) =>
    Object.fromEntries(
      STATUSES.map((status) => [status, some.filter((each) => statusOf(each) === status).length]),
    );
  const chainOf = (document) => documents.filter(({ chain }) => chain === document.chain);
  const current = documents.filter(
    (each) =>
      chainOf(each).at(-1) === each &&
      (each.linked.length === 0 || each.linked.some(({ archived }) => !archived)),
  );
  const started = ({ issueDate }) => !issueDate || issueDate <= today;
  const uncovered = (each) =>
    !started(each) && !chainOf(each).some((version) => started(version) && version.expiryDate >= today);

  for (const [scope, inScope] of Object.entries({
    current,
    all: documents,
    history: documents.filter((each) => !current.includes(each)),
  })) {
    for (const narrowing of [{}, { q: 'permit' }]) {
      const listed = await allPages(org, { scope, ...narrowing });
      expect(ids(listed)).toEqual(ids(inScope));
      expect(listed.map((each) => each.expiryDate)).toEqual(inScope.map((each) => each.expiryDate).sort());
      expect(listed.map((each) => each.status)).toEqual(listed.map(statusOf));

      const { categoryId } = types[0];
      const inCategory = inScope.filter(({ type }) => type.categoryId === categoryId);
      const facets = (
        await org.get(
          `/documents/facets?${new URLSearchParams({ scope, categoryId, status: 'active', ...narrowing })}`,
        )
      ).body;
      expect(facets.statuses).toEqual(countsOf(inCategory));
      expect(facets.total).toBe(
        (await allPages(org, { scope, categoryId, status: 'active', ...narrowing })).length,
      );
      expect(facets.categories.reduce((sum, { count }) => sum + count, 0)).toBe(countsOf(inScope).active);
    }
  }
  for (const status of STATUSES) {
    expect(ids(await allPages(org, { status }))).toEqual(
      ids(current.filter((each) => statusOf(each) === status)),
    );
  }
  expect(ids((await allPages(org, {})).filter((each) => each.awaitingStart))).toEqual(
    ids(current.filter(uncovered)),
  );

  const dashboard = (await org.get('/dashboard')).body;
  expect(dashboard).toMatchObject({ today, counts: countsOf(current) });
  const coming = current
    .map((each) => each.expiryDate)
    .filter((date) => date >= today)
    .sort();
  expect(dashboard.soonest.map((each) => each.expiryDate)).toEqual(coming.slice(0, 10));
  for (const { month, count } of [dashboard.months[0], dashboard.months[11]]) {
    const { from, to } = comingSpanOf(month, today);
    expect(await allPages(org, { expiresFrom: from, expiresTo: to })).toHaveLength(count);
  }

  for (const kind of ['vehicle', 'driver']) {
    const [lacking, needy] = [[], []];
    for (const holder of holders.filter((each) => each.kind === kind)) {
      const own = current.filter(({ linked }) => linked.includes(holder));
      const missing = types.filter(
        (type) =>
          !holder.archived &&
          type.requiredFor === kind &&
          !holder.exempt.includes(type.id) &&
          !own.some((each) => each.type === type),
      );
      const record = (await org.get(holder.path)).body;
      expect([record.counts, ids(record.missing), record.startsOn !== null]).toEqual([
        countsOf(own),
        ids(missing),
        own.some(uncovered),
      ]);
      expect(ids(await allPages(org, { [`${kind}Id`]: holder.id }))).toEqual(ids(own));
      if (missing.length > 0) lacking.push(holder);
      if (
        !holder.archived &&
        (missing.length > 0 || own.some((each) => statusOf(each) !== 'active' || uncovered(each)))
      )
        needy.push(holder);
    }
    expect(ids((await org.get(`/${kind}s?missing=true`)).body.items)).toEqual(ids(lacking));
    expect(ids((await org.get(`/${kind}s?attention=true`)).body.items)).toEqual(ids(needy));
    expect(dashboard.missing[`${kind}s`]).toBe(lacking.length);
  }
  return dashboard;
}

test('lists, filters, counts and roll-ups agree with the rules, in any zone, after any run of changes', async () => {
  const world = fc.record({
    timeZone: fc.constantFrom(...ZONES),
    moment: fc.constantFrom(...MOMENTS),
    minutes: fc.integer({ min: -24, max: 24 }).map((hours) => hours * 60 + 5),
    soonDays: fc.constantFrom(1, 5, 30, 365),
    daysLater: fc.integer({ min: 1, max: Math.min(29, OUTLOOK_GOOD_FOR_DAYS) }),
    script: steps,
  });
  const property = fc.asyncProperty(
    world,
    async ({ timeZone, moment, minutes, soonDays, daysLater, script }) => {
      const start = Date.parse(moment) + minutes * 60_000;
      server.clock.set(new Date(start));
      const org = await server.newOrganisation({ timeZone });
      await org.patch('/organisation', { expiringSoonDays: soonDays });
      const today = new Date(start).toLocaleDateString('sv', { timeZone });
      const model = await play(org, today, script);
      const { expiries } = await expectAgreement(org, model, today, soonDays);

      server.clock.set(new Date(start + daysLater * 86_400_000));
      await org.renew();
      const later = dateAt(server.clock.now(), timeZone);
      const fresh = await expectAgreement(org, model, later, soonDays);
      // What an app that has been offline since the first day shows.
      expect(countByStatus(expiries, statusWindow(later, soonDays))).toEqual(fresh.counts);
      expect(countByMonth(expiries, later)).toEqual(fresh.months);
    },
  );
  await fc.assert(property, { numRuns: Number(process.env.TEST_RUNS ?? 12), endOnFailure: true });
}, 600_000);
