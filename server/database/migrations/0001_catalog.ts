export const catalogMigration = `
create table catalysts (
  id uuid primary key,
  ref text,
  code text not null,
  serial_aliases text[] not null,
  brand text not null,
  car_models text[] not null,
  manufacturer text not null,
  monolith_type text check (monolith_type in ('ceramic', 'metallic')),
  body_metal text not null,
  monolith_weight_kg numeric not null check (monolith_weight_kg > 0),
  pt_gpt numeric not null check (pt_gpt >= 0),
  pd_gpt numeric not null check (pd_gpt >= 0),
  rh_gpt numeric not null check (rh_gpt >= 0),
  photo_ids uuid[] not null default '{}',
  search_codes text[] not null,
  vehicle_words text collate "C" not null,
  updated_at timestamptz not null,
  content_revised_at timestamptz,
  removed_at timestamptz
);
create index catalysts_by_vehicle on catalysts (vehicle_words, id) where removed_at is null;

create table search_keys (
  key text collate "C" not null,
  catalyst_id uuid not null,
  code text collate "C" not null,
  folded_code text collate "C" not null,
  folded_key text collate "C" not null,
  primary key (key, catalyst_id)
);
create index search_keys_by_catalyst on search_keys (catalyst_id);
create index search_keys_by_folded_key on search_keys (folded_key, catalyst_id);

-- Hashes of a key, of the key without each one character, and of the key without each one group.
-- Two keys that are one edit apart always have a variant in common.
create function list_key_variants(code text) returns integer[]
language plpgsql immutable strict parallel safe as $$
declare
  key text := replace(code, ' ', '');
  groups text[] := string_to_array(code, ' ');
  variants integer[] := array[hashtext(key)];
begin
  for index in 1..length(key) loop
    variants[index + 1] := hashtext(left(key, index - 1) || right(key, -index));
  end loop;
  for index in 1..cardinality(groups) - 1 loop
    variants := array_append(
      variants, hashtext(array_to_string(groups[:index - 1] || groups[index + 1:], ''))
    );
  end loop;
  return variants;
end $$;
create index search_keys_by_variant on search_keys using gin (list_key_variants(folded_code));

create table search_suffixes (
  suffix text collate "C" not null,
  catalyst_id uuid not null,
  primary key (suffix, catalyst_id)
);

create table search_vehicles (
  vehicle_words text collate "C" primary key,
  lexemes tsvector not null
);
create index search_vehicles_by_lexeme on search_vehicles using gin (lexemes) with (fastupdate = off);

create table media (
  id uuid primary key,
  uploader_id uuid,
  image bytea not null,
  thumbnail bytea not null,
  created_at timestamptz not null
);
`;
