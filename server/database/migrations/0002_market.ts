export const marketMigration = `
create table metal_quotes (
  metal text not null check (metal in ('Pt', 'Pd', 'Rh')),
  quoted_at timestamptz not null,
  is_from_feed boolean not null,
  usd_per_oz numeric not null check (usd_per_oz > 0 and scale(usd_per_oz) <= 8),
  primary key (metal, quoted_at, is_from_feed)
);
create index metal_quotes_by_time on metal_quotes (quoted_at);

create table fx_rates (
  currency text not null,
  as_of timestamptz not null,
  is_from_feed boolean not null,
  per_usd numeric not null check (per_usd > 0 and scale(per_usd) <= 12),
  primary key (currency, as_of, is_from_feed)
);
create index fx_rates_by_time on fx_rates (as_of);

create table deduction_settings (
  region_code text primary key,
  recovery_pt numeric not null check (recovery_pt between 0 and 1),
  recovery_pd numeric not null check (recovery_pd between 0 and 1),
  recovery_rh numeric not null check (recovery_rh between 0 and 1),
  moisture_pct numeric not null check (moisture_pct between 0 and 100),
  recycling_cost_per_kg numeric not null check (recycling_cost_per_kg >= 0),
  logistics_per_unit numeric not null check (logistics_per_unit >= 0)
);
insert into deduction_settings values ('default', 0.95, 0.95, 0.85, 1, 4, 6);

-- Servers poll this counter to learn that their cached market data is out of date.
create table market_version (version bigint not null);
insert into market_version values (0);

create function increment_market_version() returns trigger language plpgsql as $$
begin
  update market_version set version = version + 1;
  return null;
end $$;
create trigger metal_quotes_changed before insert or update or delete or truncate on metal_quotes
  execute function increment_market_version();
create trigger fx_rates_changed before insert or update or delete or truncate on fx_rates
  execute function increment_market_version();
create trigger deduction_settings_changed before insert or update or delete on deduction_settings
  execute function increment_market_version();

create table value_snapshots (
  catalyst_id uuid not null references catalysts,
  day date not null,
  net_usd numeric not null,
  taken_at timestamptz not null,
  primary key (catalyst_id, day)
);

create table feed_state (last_attempt_at timestamptz, last_success_at timestamptz);
insert into feed_state values (null, null);

create table incidents (
  key text primary key,
  message text not null,
  opened_at timestamptz not null,
  is_logged boolean not null default false,
  mailed_at timestamptz
);
`;
