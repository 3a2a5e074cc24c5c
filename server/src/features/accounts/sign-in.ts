import type { BodyOf, ReplyOf } from '@fleet/core/contract/route';
import type { sessionRoutes } from '@fleet/core/contract/sessions';
import { verify } from '@node-rs/argon2';
import { newId } from '../../db/columns';
import { writeIn } from '../../db/transactions';
import { notSignedIn } from '../../refusal';
import { hashSecret } from '../../secrets';
import type { Services } from '../../services';
import { openSession } from './sessions';

type SignIn = typeof sessionRoutes.signIn;

export async function signIn(
  { db, clock }: Services,
  { email, password, device }: BodyOf<SignIn>,
): Promise<ReplyOf<SignIn>> {
  const now = clock.now();
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('active', '=', 1)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw notSignedIn('The email or password is wrong');
  }
  return writeIn(db, user.orgId, async (trx) => {
    const { id, status } = await trx
      .insertInto('devices')
      .values({
        id: newId(),
        orgId: user.orgId,
        userId: user.id,
        fingerprintHash: hashSecret(device.fingerprint),
        label: device.label,
        status: user.skipsApproval ? 'approved' : 'pending',
        createdAt: now.toISOString(),
      })
      .onConflict((clash) =>
        clash.columns(['userId', 'fingerprintHash']).doUpdateSet({ label: device.label }),
      )
      .returning(['id', 'status'])
      .executeTakeFirstOrThrow();
    return status === 'approved' ? openSession(trx, id, now) : { device: { id, status } };
  });
}
