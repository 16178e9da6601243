import type { PremiumStatus } from '@lotto/core/premium';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import Joi from 'joi';
import { api, useAccount } from '@/data';

export const PREMIUM_QUERY = ['premium'];

export const statusSchema = Joi.object<PremiumStatus>({
  premium: Joi.boolean().required(),
  subscription: Joi.object({ expiresAt: Joi.date().iso().required() }).allow(null).required(),
});

const FREE: PremiumStatus = { premium: false, subscription: null };

/** The server's word on the signed-in player. It is for display: the server applies the limits. */
export function usePremium(): UseQueryResult<PremiumStatus> {
  const account = useAccount();
  const accountId = account?.expired ? undefined : account?.id;
  return useQuery({
    queryKey: [...PREMIUM_QUERY, accountId],
    queryFn: () => (accountId ? api.json('premium', statusSchema, { session: 'account' }) : FREE),
    staleTime: 0,
    networkMode: 'always',
    retry: false,
  });
}
