import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useAccount } from '@/data';
import { SignInButtons } from '@/features/account';
import { useCommonText } from '@/i18n';
import { announce, Button, Column, LoadingCards, Notice, RadioList, Text } from '@/ui';
import type { Billing, Plan } from './billing-types';
import { restore, subscribe } from './purchasing';
import { PREMIUM_QUERY } from './status';
import { usePremiumText } from './strings';

/** Prices, renewal terms, Subscribe and Restore: what both stores want on one screen. */
export function Offer({ billing }: { billing: Billing }): ReactElement {
  const t = usePremiumText();
  const common = useCommonText();
  const queries = useQueryClient();
  const account = useAccount();
  const [period, setPeriod] = useState<Plan['period']>();
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: billing.loadPlans,
    networkMode: 'always',
    retry: false,
  });
  const order = useMutation({
    networkMode: 'always',
    mutationFn: (bought?: { plan: Plan; accountId: string }) =>
      bought ? subscribe(billing, bought.plan, bought.accountId) : restore(billing),
    onSuccess: (outcome) => {
      if (outcome !== 'cancelled') announce(t(outcome === 'premium' ? 'havePremium' : outcome));
      return queries.invalidateQueries({ queryKey: PREMIUM_QUERY });
    },
  });

  if (plans.isPending) return <LoadingCards count={2} />;
  const plan = plans.data?.find((offered) => offered.period === period) ?? plans.data?.[0];
  const priceOf = ({ period, price }: Plan): string => t(`${period}Price`, { price });
  const outcome = order.data === 'premium' || order.data === 'cancelled' ? undefined : order.data;

  return (
    <Column gap="md">
      {plan ? (
        <>
          <RadioList
            label={t('plans')}
            value={plan.period}
            onChange={setPeriod}
            options={(plans.data ?? []).map((offered) => ({
              value: offered.period,
              label: priceOf(offered),
              detail: t(`${offered.period}Billing`),
            }))}
          />
          <Text variant="caption" tone="muted">
            {t(`${billing.store}Terms`)}
          </Text>
        </>
      ) : (
        <Notice tone="warning" message={t('noPlans')}>
          <Button
            compact
            variant="secondary"
            label={common('retry')}
            busy={plans.isFetching}
            onPress={plans.refetch}
          />
        </Notice>
      )}
      {outcome && <Notice tone={outcome === 'pending' ? 'info' : 'warning'} message={t(outcome)} />}
      {order.isError && <Notice tone="danger" message={t('storeFailed')} />}
      {account && !account.expired ? (
        <Column gap="xs">
          {plan && (
            <Button
              label={t('subscribe', { price: priceOf(plan) })}
              busy={order.isPending && order.variables !== undefined}
              disabled={order.isPending}
              onPress={() => order.mutate({ plan, accountId: account.id })}
            />
          )}
          <Button
            variant="quiet"
            label={t('restore')}
            busy={order.isPending && order.variables === undefined}
            disabled={order.isPending}
            onPress={() => order.mutate(undefined)}
          />
        </Column>
      ) : (
        <Column>
          <Text>{t('signInFirst')}</Text>
          <SignInButtons />
        </Column>
      )}
    </Column>
  );
}
