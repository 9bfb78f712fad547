export const accountsMigration = `
create table users (
  id uuid primary key,
  auth_subject text not null unique,
  phone text not null unique,
  region_code text not null,
  currency text not null,
  created_at timestamptz not null
);

alter table media add foreign key (uploader_id) references users on delete cascade;
create index media_by_uploader on media (uploader_id, created_at) where uploader_id is not null;

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  refresh_token_hash text not null unique,
  previous_token_hash text unique,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

-- Phone numbers and addresses are keyed hashes here, so limits outlive a deleted account.
create table sign_in_codes (
  id uuid primary key,
  sequence bigint generated always as identity,
  phone_hash text not null,
  address_hash text not null,
  code_hash text,
  is_sent boolean not null,
  requested_at timestamptz not null,
  missed_at timestamptz[] not null default '{}'
);
create index sign_in_codes_by_phone on sign_in_codes (phone_hash, requested_at);
create index sign_in_codes_by_time on sign_in_codes (requested_at);

create table price_lists (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  title text not null,
  title_updated_at timestamptz not null,
  share_token text unique,
  is_deleted boolean not null,
  revision integer not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index price_lists_by_owner on price_lists (owner_id);

-- A row without a catalyst is the tombstone of a deleted item.
create table price_list_items (
  list_id uuid not null references price_lists on delete cascade,
  id uuid not null,
  sequence bigint generated always as identity,
  catalyst_id uuid references catalysts,
  quantity integer not null check (quantity between 1 and 9999 or catalyst_id is null),
  markdown_pct numeric not null check (markdown_pct between 0 and 50),
  updated_at timestamptz not null,
  primary key (list_id, id)
);

-- The server time given to an edit stamped in the future, so that its replay gets the same time.
create table clamped_edits (
  user_id uuid not null references users on delete cascade,
  target_id uuid not null,
  claimed_at timestamptz not null,
  effective_at timestamptz not null,
  primary key (user_id, target_id, claimed_at)
);
`;
