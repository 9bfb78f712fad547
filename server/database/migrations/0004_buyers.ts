export const buyersMigration = `
create table buyer_profiles (
  id uuid primary key,
  owner_id uuid not null unique references users on delete cascade,
  company_name text not null,
  sort_name text collate "C" not null,
  region_code text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  phone text not null,
  website text,
  discount_pct numeric not null check (discount_pct between 5 and 30),
  description text not null,
  logo_id uuid references media on delete set null,
  page_slug text not null unique,
  subscription_status text not null check (subscription_status in ('inactive', 'active', 'grace', 'expired')),
  subscription_expires_at timestamptz,
  subscription_listed_until timestamptz
);
create index buyer_profiles_by_region on buyer_profiles (region_code, sort_name, id);
create index buyer_profiles_by_logo on buyer_profiles (logo_id);

create table contact_requests (
  id uuid primary key,
  from_user_id uuid not null references users on delete cascade,
  buyer_id uuid not null references buyer_profiles on delete cascade,
  catalyst_id uuid references catalysts,
  quantity integer not null check (quantity between 1 and 9999),
  note text not null,
  status text not null check (status in ('open', 'replied', 'closed')),
  created_at timestamptz not null
);
create index contact_requests_by_sender on contact_requests (from_user_id, created_at);
create index contact_requests_by_buyer on contact_requests (buyer_id, created_at);
`;
