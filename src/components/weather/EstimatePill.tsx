import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';

export function EstimatePill(): ReactElement {
  return <Pill label="Unofficial estimate" />;
}
