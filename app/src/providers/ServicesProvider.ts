import type { Services } from '../services/services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
