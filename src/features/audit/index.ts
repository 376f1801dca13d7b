import type { Tool } from '@/components/tool/types';

import { AuditResult } from './AuditResult';
import { AuditScreen } from './AuditScreen';

export const auditTool: Tool<'audit'> = {
  id: 'audit',
  name: 'Channel Audit',
  blurb: 'A 0–100 health score',
  icon: 'pulse-outline',
  Screen: AuditScreen,
  Result: AuditResult,
};
