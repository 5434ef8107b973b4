import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { deleteExpired, ping } from '../repositories/upkeep.repository';

export class UpkeepService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  checkHealth(): Promise<void> {
    return ping(this.db);
  }

  clearExpired(): Promise<void> {
    return deleteExpired(this.db, this.clock());
  }
}
