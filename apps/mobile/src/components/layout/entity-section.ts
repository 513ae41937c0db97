import type { EntityRecords } from '@entitybook/core/records';
import type { ComponentType, ReactElement } from 'react';
import type { SheetOption } from '../overlay/options';

export interface EntityTabProps {
  records: EntityRecords;
  /** The entity's header card and sub-tabs. The tab puts it first in its `Page` or `PageList`. */
  header: ReactElement;
}

/** What a feature adds to the entity detail screen. */
export interface EntitySection {
  /** The value of the route's `tab` parameter. */
  key: string;
  label: string;
  Tab: ComponentType<EntityTabProps>;
  addOptions: (records: EntityRecords) => SheetOption[];
}
