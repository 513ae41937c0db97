import type { ComponentType } from 'react';
import { taxDatesOf, type TaxDate } from '@entitybook/core/taxes';
import { MissingScreen } from '@/components';
import { useTaxRoute, type TaxRoute } from '../hooks/useTaxRoute';

/** Turns a component into the screen for a route that names a payer and a tax year. */
export function taxScreen(Content: ComponentType<{ route: TaxRoute }>) {
  return function TaxScreen() {
    const route = useTaxRoute();
    return route ? <Content key={JSON.stringify(route.key)} route={route} /> : <MissingScreen />;
  };
}

export interface TaxDateProps {
  route: TaxRoute;
  taxDate: TaxDate;
}

/** The same for a route that names a return or a state tax by its rule. */
export const taxDateScreen = (Content: ComponentType<TaxDateProps>) =>
  taxScreen(({ route }) => {
    const dates = taxDatesOf(route.portfolio, route.key.entityId, route.key.year);
    const taxDate = dates.find(({ ruleKey }) => ruleKey === route.rule);
    return taxDate ? <Content route={route} taxDate={taxDate} /> : <MissingScreen />;
  });
