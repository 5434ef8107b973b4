import { profileUpdateSchema, type Profile, type ProfileUpdate } from '@datacairn/core/api';
import { authService } from '@/src/services/auth.service';
import { failureCode, ignoreFailure } from '@/src/services/failure';
import type { JsonStore } from '@/src/storage/types';
import { createSerial } from './serial';

const UNSENT = 'profile-update';

/** Keeps changes of name, goal and language until the server has them. */
export class ProfileSync {
  private unsent: ProfileUpdate | undefined;
  private stale = true;
  private readonly inTurn = createSerial();

  constructor(
    private readonly token: string,
    private readonly store: JsonStore,
    private readonly onChange: (fields: Partial<Profile>) => void,
  ) {}

  async restore(): Promise<ProfileUpdate | undefined> {
    this.unsent = await this.store.read(UNSENT, profileUpdateSchema);
    return this.unsent;
  }

  async update(fields: ProfileUpdate): Promise<void> {
    this.unsent = { ...this.unsent, ...profileUpdateSchema.parse(fields) };
    this.onChange(this.unsent);
    await this.store.write(UNSENT, this.unsent).catch(ignoreFailure);
  }

  /** Has the next round read the profile, which another device may have changed. */
  markStale(): void {
    this.stale = true;
  }

  sync(): Promise<void> {
    return this.inTurn(async () => {
      const sent = this.unsent;
      if (!sent && !this.stale) return;
      const profile = await (sent ? this.send(sent) : authService.getProfile(this.token));
      this.stale = false;
      if (sent && this.unsent === sent) {
        this.unsent = undefined;
        await this.store.remove(UNSENT);
      }
      this.onChange({ ...profile, ...this.unsent });
    });
  }

  /** An update that the server refuses gives way to the profile that it holds. */
  private async send(fields: ProfileUpdate): Promise<Profile> {
    try {
      return await authService.updateProfile(this.token, fields);
    } catch (error) {
      const code = failureCode(error);
      if (code !== 'invalid_name' && code !== 'invalid_request') throw error;
      return authService.getProfile(this.token);
    }
  }
}
