import { Mutex } from 'async-mutex';
import Joi from 'joi';

export interface SecretStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
}

export interface Account {
  id: string;
  provider: 'apple' | 'google';
  /** The server refused its token. Writes keep queueing until the player signs in again. */
  expired: boolean;
}

interface Tokens {
  anonymous?: string;
  account?: Omit<Account, 'expired'> & { token?: string };
}

const tokensSchema = Joi.object<Tokens>({
  anonymous: Joi.string(),
  account: Joi.object({
    id: Joi.string().required(),
    provider: Joi.string().required(),
    token: Joi.string(),
  }),
}).unknown();

/** This install's two sessions: the anonymous one, and the account's once the player signs in. */
export class Sessions {
  private readonly changing = new Mutex();
  private readonly creating = new Mutex();

  private constructor(
    private readonly secrets: SecretStore,
    private tokens: Tokens,
    private readonly onChange: (account: Account | null) => void,
  ) {}

  static async open(
    secrets: SecretStore,
    onChange: (account: Account | null) => void = () => {},
  ): Promise<Sessions> {
    const { error, value } = tokensSchema.validate(JSON.parse((await secrets.read()) ?? '{}'));
    return new Sessions(secrets, error ? {} : value, onChange);
  }

  get account(): Account | null {
    const { account } = this.tokens;
    return account ? { id: account.id, provider: account.provider, expired: !account.token } : null;
  }

  get accountToken(): string | undefined {
    return this.tokens.account?.token;
  }

  /** Calls that arrive together share one new session. */
  anonymousToken(create: () => Promise<string>): Promise<string> {
    return this.creating.runExclusive(async () => {
      if (this.tokens.anonymous) return this.tokens.anonymous;
      const anonymous = await create();
      await this.change((tokens) => ({ ...tokens, anonymous }));
      return anonymous;
    });
  }

  setAccount(account: Tokens['account']): Promise<void> {
    return this.change((tokens) => ({ ...tokens, account }));
  }

  /** Forgets a token that the server refused, unless a newer one has taken its place. */
  discard(refused: string): Promise<void> {
    return this.change(({ anonymous, account }) => ({
      anonymous: anonymous === refused ? undefined : anonymous,
      account: account?.token === refused ? { ...account, token: undefined } : account,
    }));
  }

  private change(edit: (tokens: Tokens) => Tokens): Promise<void> {
    return this.changing.runExclusive(async () => {
      const tokens = edit(this.tokens);
      await this.secrets.write(JSON.stringify(tokens));
      const accountChanged = tokens.account !== this.tokens.account;
      this.tokens = tokens;
      if (accountChanged) this.onChange(this.account);
    });
  }
}
