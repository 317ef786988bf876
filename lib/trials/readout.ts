import type { DescribedMeasure } from '@/lib/model/measures';

export type Readout = Pick<DescribedMeasure, 'label' | 'figure' | 'unit'>;
