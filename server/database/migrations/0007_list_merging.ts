export const listMergingMigration = `
alter table price_lists add column shared_at timestamptz;

-- The two revisions are the list's, when the item last changed and when it got its catalyst.
alter table price_list_items
  add column merge_state jsonb,
  add column revision integer not null default 1,
  add column added_in_revision integer not null default 1;

create index catalysts_by_update on catalysts (greatest(updated_at, removed_at));
`;
