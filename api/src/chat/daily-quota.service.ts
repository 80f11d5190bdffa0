import { Inject, Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { toCalendarDate } from '@puncak/core';
import type { CalendarDate } from '@puncak/core';
import type { ServerConfig } from '../config/server.config';

/** Counts this process's model calls per UTC day. */
@Injectable()
export class DailyQuotaService {
    private readonly logger = new Logger(DailyQuotaService.name);
    private readonly callLimit: number;
    private countedDate: CalendarDate | null = null;
    private callCount = 0;

    constructor(@Inject(ConfigService) config: ConfigService<ServerConfig, true>) {
        this.callLimit = config.get('dailyModelCallLimit', { infer: true });
    }

    /** Throws a 503 exception once the day's calls are used up. */
    consumeCall(): void {
        const today = toCalendarDate(Date.now(), 0);
        if (today !== this.countedDate) {
            this.countedDate = today;
            this.callCount = 0;
        }
        if (this.callCount >= this.callLimit) {
            throw new ServiceUnavailableException('daily model call limit reached');
        }
        this.callCount += 1;
        if (this.callCount === this.callLimit) {
            this.logger.warn(`DAILY_MODEL_CALL_LIMIT ${this.callLimit} reached on ${today}`);
        }
    }
}
