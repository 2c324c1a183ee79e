import { createPrivateKey, X509Certificate } from 'node:crypto';
import { describeBackupFailure } from '@shop/core/backup/describeBackupFailure';
import { DateTime } from 'luxon';
import { createKeyStore } from '../../../adapters/key-store/createKeyStore.ts';
import { getBackupDirectory, getBackupState } from '../../../backup/backupState.ts';
import { isDatabaseIntact } from '../../../backup/isDatabaseIntact.ts';
import { isPausedAfterRestore } from '../../../db/isPausedAfterRestore.ts';
import type { ShopContext } from '../../../db/ShopContext.ts';
import { getCertificateFingerprint, loadCertificate } from '../../../pairing/certificate.ts';
import { DAY_MS } from '../../../runtime/Clock.ts';
import { CommandError } from '../../../runtime/errors.ts';
import type { Config } from '../../../runtime/loadConfig.ts';
import { runWithExistingShop } from '../existingShop.ts';
import type { Finding } from './Finding.ts';

const MAX_BACKUP_AGE_MS = 2 * DAY_MS;
const RESTORE_REMEDY = 'Stop the server and run "npm run admin -- restore BACKUP_FILE --replace".';

async function diagnoseCertificate(context: ShopContext): Promise<Finding> {
  const subject = 'Certificate';
  const certificate = await loadCertificate(context);
  const privateKey = createPrivateKey(certificate.privateKeyPem);
  return new X509Certificate(certificate.certificatePem).checkPrivateKey(privateKey)
    ? { subject, summary: `Fingerprint ${getCertificateFingerprint(certificate)}` }
    : { subject, summary: 'It does not match its private key', remedy: RESTORE_REMEDY };
}

function diagnoseBackup(context: ShopContext): Finding {
  const subject = 'Last backup';
  const { succeededAt, failureCode } = getBackupState(context);
  const directory = getBackupDirectory(context);
  if (failureCode !== null) {
    return {
      subject,
      summary: `Failed, in ${directory}`,
      remedy: describeBackupFailure(failureCode),
    };
  }
  const remedy = 'Run "npm run admin -- backup", and keep the server running for daily backups.';
  if (succeededAt === null) return { subject, summary: 'None yet', remedy };
  const summary = `${DateTime.fromMillis(succeededAt).toFormat('yyyy-MM-dd HH:mm')}, in ${directory}`;
  const isRecent = context.clock.getTime() - succeededAt < MAX_BACKUP_AGE_MS;
  return isRecent ? { subject, summary } : { subject, summary, remedy };
}

function diagnoseRecoveryKey(context: ShopContext): Finding {
  const subject = 'Recovery key';
  if (getBackupState(context).isRecoveryKeyStored) {
    return { subject, summary: 'Confirmed as stored' };
  }
  return {
    subject,
    summary: 'Not confirmed as stored',
    remedy:
      'Run "npm run admin -- show-recovery-key", keep the key off this computer, and confirm that in the app.',
  };
}

async function diagnoseRecords(context: ShopContext): Promise<Finding[]> {
  const subject = 'Database';
  if (!isDatabaseIntact(context.database)) {
    return [{ subject, summary: 'Damaged', remedy: RESTORE_REMEDY }];
  }
  return [
    isPausedAfterRestore(context)
      ? { subject, summary: 'Paused after a restore', remedy: 'Finish the review in the app.' }
      : { subject, summary: `Intact, at ${context.database.$client.name}` },
    await diagnoseCertificate(context),
    diagnoseBackup(context),
    diagnoseRecoveryKey(context),
  ];
}

/** Checks the key and, if that opens the shop, what the database holds. */
export async function diagnoseShop(config: Config): Promise<Finding[]> {
  const subject = 'Key';
  try {
    const findings = await runWithExistingShop(config, diagnoseRecords);
    return [{ subject, summary: `In ${createKeyStore(config).location}` }, ...findings];
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    const summary = 'The shop does not open, so its certificate and backups were not checked';
    return [{ subject, summary, remedy: error.message }];
  }
}
