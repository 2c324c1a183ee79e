import { randomBytes, randomUUID } from 'node:crypto';
import type { AgentToken, CreateAgentTokenInput, NewAgentToken } from '@shop/core/api/agents';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery, runInTransaction } from '../db/Database.ts';
import { agentTokens, type AgentTokenRow } from '../db/schema/agents.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { DomainError, requireRecord } from '../runtime/errors.ts';
import { formatOptionalTimestamp, formatTimestamp } from '../runtime/formatTimestamp.ts';
import { hashSecret } from '../runtime/secrets.ts';
import { listPendingProposals, markProposalObsolete } from './proposalRows.ts';

const getTokenByHashQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(agentTokens)
    .where(eq(agentTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare(),
);

function serializeAgentToken(context: ShopContext, row: AgentTokenRow): AgentToken {
  const { timeZone } = getProfile(context);
  return {
    id: row.id,
    name: row.name,
    createdAt: formatTimestamp(row.createdAt, timeZone),
    lastUsedAt: formatOptionalTimestamp(row.lastUsedAt, timeZone),
  };
}

export function createAgentToken(
  context: ShopContext,
  { name }: CreateAgentTokenInput,
): NewAgentToken {
  // Hexadecimal has no look-alike characters, for an owner who types the token from their phone.
  const token = `agent_${randomBytes(16).toString('hex')}`;
  const row = context.database
    .insert(agentTokens)
    .values({
      id: randomUUID(),
      name,
      tokenHash: hashSecret(token),
      createdAt: context.clock.getTime(),
    })
    .returning()
    .get();
  return { ...serializeAgentToken(context, row), token };
}

export function listAgentTokens(context: ShopContext): AgentToken[] {
  const rows = context.database.select().from(agentTokens).orderBy(agentTokens.createdAt).all();
  return rows.map((row) => serializeAgentToken(context, row));
}

export function findAgentTokenId({ database }: ShopContext, token: string): string | undefined {
  return getTokenByHashQuery(database).get({ tokenHash: hashSecret(token) })?.id;
}

export function recordAgentTokenUse({ database, clock }: ShopContext, tokenId: string): void {
  const lastUsedAt = clock.getTime();
  database.update(agentTokens).set({ lastUsedAt }).where(eq(agentTokens.id, tokenId)).run();
}

/** Throws for a token that was revoked while its request was being received. */
export function getAgentName({ database }: ShopContext, tokenId: string): string {
  const row = database.select().from(agentTokens).where(eq(agentTokens.id, tokenId)).get();
  if (!row) throw new DomainError('unauthorized', `Agent token is revoked: id=${tokenId}`);
  return row.name;
}

export function revokeAgentToken(context: ShopContext, tokenId: string): void {
  const { database } = context;
  runInTransaction(database, () => {
    const row = database.delete(agentTokens).where(eq(agentTokens.id, tokenId)).returning().get();
    requireRecord(row, 'Agent token', tokenId);
    for (const { approvalId } of listPendingProposals(context, tokenId)) {
      markProposalObsolete(context, approvalId, { cause: 'token_revoked' });
    }
  });
}
