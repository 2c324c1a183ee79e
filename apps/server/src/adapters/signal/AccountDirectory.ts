import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** The directory in which signal-cli keeps the shop's account, unencrypted. */
export class AccountDirectory {
  readonly path: string;
  private readonly attachmentsPath: string;
  private readonly phoneNumberPath: string;

  constructor(dataDirectory: string) {
    this.path = path.join(dataDirectory, 'signal');
    this.attachmentsPath = path.join(this.path, 'attachments');
    this.phoneNumberPath = path.join(this.path, 'shop-phone-number.txt');
  }

  /** Creates the directory, and deletes the attachments that an earlier process left. */
  prepareForStart(): void {
    mkdirSync(this.path, { recursive: true, mode: 0o700 });
    rmSync(this.attachmentsPath, { recursive: true, force: true });
  }

  deleteAttachment(attachmentId: string): void {
    rmSync(path.join(this.attachmentsPath, path.basename(attachmentId)), { force: true });
  }

  /** Returns the number that was last connected. signal-cli omits it once it is signed out. */
  readPhoneNumber(): string | null {
    return existsSync(this.phoneNumberPath) ? readFileSync(this.phoneNumberPath, 'utf8') : null;
  }

  writePhoneNumber(phoneNumber: string): void {
    writeFileSync(this.phoneNumberPath, phoneNumber);
  }
}
