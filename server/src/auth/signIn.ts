import { timingSafeEqual } from 'node:crypto';

import { and, eq, not, sql } from 'drizzle-orm';

import type { AppContext } from '../context';
import { computeHmac, generateCode } from '../crypto';
import { runTransaction, type Transaction } from '../db/database';
import { signInCodes } from '../db/tables';
import { ProblemError } from '../http/problem';
import { getProfile } from '../profiles/queries';
import type { Profile } from '../profiles/schemas';
import { upsertUser } from '../profiles/users';
import type { TokenRequest } from './schemas';
import { createToken } from './tokens';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

interface CodeHmacs {
  emailHmac: string;
  codeHmac: string;
}

function computeCodeHmacs(authSecret: string, email: string, code: string): CodeHmacs {
  return {
    emailHmac: computeHmac(authSecret, email),
    codeHmac: computeHmac(authSecret, `${email} ${code}`),
  };
}

/** Mails a new code to `email`. It never reads the accounts, so it reveals none. */
export async function sendSignInCode(
  { database, mailer, rateLimiter, authSecret }: AppContext,
  email: string,
  clientAddress: string,
  now: Date,
): Promise<void> {
  const { refund } = await rateLimiter.consume(
    ['codesPerAddressMinute', email],
    ['codesPerAddressHour', email],
    ['codesPerIp', clientAddress],
  );
  const code = generateCode();
  // Sending comes first, so that a mail failure leaves the previous code valid.
  try {
    await mailer.sendSignInCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  } catch (cause) {
    await refund();
    throw new ProblemError('mailUnavailable', { cause });
  }

  const row = {
    ...computeCodeHmacs(authSecret, email, code),
    attemptCount: 0,
    isUsed: false,
    expiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHmac, set: row });
}

async function verifyCode(
  { database, rateLimiter }: AppContext,
  email: string,
  { emailHmac, codeHmac }: CodeHmacs,
  now: Date,
): Promise<void> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [stored] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.emailHmac, emailHmac))
    .returning();
  if (!stored || stored.expiresAt <= now) throw new ProblemError('codeExpired');
  if (stored.isUsed) throw new ProblemError('codeAlreadyUsed');
  if (stored.attemptCount > MAX_CODE_ATTEMPTS) throw new ProblemError('codeAttemptsExceeded');

  const { refund } = await rateLimiter.consume(['wrongCodesPerAddress', email]);
  if (!timingSafeEqual(Buffer.from(stored.codeHmac), Buffer.from(codeHmac))) {
    throw new ProblemError('codeIncorrect');
  }
  await refund();
}

async function markCodeUsed(
  transaction: Transaction,
  { emailHmac, codeHmac }: CodeHmacs,
): Promise<void> {
  const { rowCount } = await transaction
    .update(signInCodes)
    .set({ isUsed: true })
    .where(
      and(
        eq(signInCodes.emailHmac, emailHmac),
        eq(signInCodes.codeHmac, codeHmac),
        not(signInCodes.isUsed),
      ),
    );
  if (rowCount === 0) throw new ProblemError('codeAlreadyUsed');
}

export async function signIn(
  context: AppContext,
  { email, code, timezone }: TokenRequest,
  now: Date,
): Promise<{ token: string; profile: Profile }> {
  const hmacs = computeCodeHmacs(context.authSecret, email, code);
  await verifyCode(context, email, hmacs, now);

  return runTransaction(context.database, async (transaction) => {
    // The user's row is locked before the code's, in the same order as in account deletion.
    const user = await upsertUser(transaction, email, timezone, now);
    await markCodeUsed(transaction, hmacs);
    const token = await createToken(transaction, user.id, now);
    return { token, profile: await getProfile(transaction, user.id, now) };
  });
}
