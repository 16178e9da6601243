import Joi from 'joi';

export interface ScanSettings {
  READER_WORKERS?: number;
  READER_QUEUE: number;
  SCANS_PER_MINUTE: number;
}

export const SCAN_SETTINGS = Joi.object<ScanSettings>({
  READER_WORKERS: Joi.number().integer().min(1).max(64),
  READER_QUEUE: Joi.number().integer().min(0).default(16),
  SCANS_PER_MINUTE: Joi.number().integer().min(1).default(120),
});
