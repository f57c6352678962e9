import type { AccountClient } from '@/api/accountClient';
import type { AdvisorClient } from '@/api/advisorClient';
import type { PhotoBackupClient } from '@/api/photoBackupClient';
import type { LocaleConventions } from '@/lib/format';
import type { Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { FileExchange } from '@/services/fileExchange';
import type { NetworkMonitor } from '@/services/networkMonitor';
import type { NotificationScheduler } from '@/services/notificationScheduler';
import type { PhotoSource } from '@/services/photoSource';
import type { PhotoStorage } from '@/services/photoStorage';
import type { SecureStore } from '@/services/secureStore';
import type { SqlConnection } from '@/services/sqlConnection';

export interface ServerClients {
  accountClient: AccountClient;
  advisorClient: AdvisorClient;
  photoBackupClient: PhotoBackupClient;
}

/** Everything outside the app's own code. An entry point or a test passes it to the app. */
export interface Services extends ServerClients {
  openSqlConnection(): Promise<SqlConnection>;
  openSystemSettings(): Promise<void>;
  billing: Billing;
  clock: Clock;
  fileExchange: FileExchange;
  locale: LocaleConventions;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  photoSource: PhotoSource;
  photoStorage: PhotoStorage;
  secureStore: SecureStore;
}
