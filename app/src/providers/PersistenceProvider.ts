import type { Persistence } from '../store/persistence/createPersistence';
import { createRequiredContext } from './createRequiredContext';

export const [PersistenceProvider, usePersistence] =
    createRequiredContext<Persistence>('Persistence');
