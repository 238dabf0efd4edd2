import { CITY_FACTS, type Bilingual, type CityFacts } from '@cheap-eats/domain';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { latestVersions, type CityVersion } from './cityVersions.ts';

const SAMPLE_NOTICE: Bilingual = {
  en: 'Sample data: invented places and prices.',
  ja: 'サンプルデータ：お店も価格も架空です。',
};

/** A city as the catalogue holds it now, beside its latest version. */
export interface CityDraft {
  facts: CityFacts;
  restaurantCount: number;
  /** How many of them the latest version lists too. */
  keptCount: number;
  dataDigest: string;
  notice: Bilingual | null;
  credits: string[];
  latest: CityVersion | undefined;
}

interface CityTotals {
  city_id: string;
  count: number;
  kept: number;
  digest: string;
  sample: boolean;
}

async function totalsByCity(db: Db) {
  const { rows } = await sql<CityTotals>`
    select city_id,
      count(*)::integer as count,
      count(*) filter (where last_listed_version = latest.version)::integer as kept,
      md5(string_agg(digest, '' order by id collate "C")) as digest,
      bool_or(sample) as sample
    from restaurants
    left join (
      select city_id, max(version) as version from city_versions group by city_id
    ) latest using (city_id)
    where status = 'listed'
    group by city_id
  `.execute(db);
  return new Map(rows.map(row => [row.city_id, row]));
}

async function listCredits(db: Db) {
  const { rows } = await sql<{ city_id: string; credit: string }>`
    select city_id, unnest(credits) as credit
    from restaurants
    where status = 'listed'
    union
    select city_id, unnest(credits)
    from (
      select distinct city_id, chain from restaurants
      where status = 'listed' and inherits <> '{}'
    ) branches
    join chain_menus on menu ->> 'chain' = chain
  `.execute(db);
  return rows;
}

export async function readCityDrafts(db: Db): Promise<CityDraft[]> {
  const totals = await totalsByCity(db);
  const credits = await listCredits(db);
  const latest = await latestVersions(db);
  return CITY_FACTS.map(facts => {
    const city = totals.get(facts.id);
    return {
      facts,
      restaurantCount: city?.count ?? 0,
      keptCount: city?.kept ?? 0,
      dataDigest: city?.digest ?? '',
      notice: city?.sample ? SAMPLE_NOTICE : null,
      credits: credits
        .filter(row => row.city_id === facts.id)
        .map(row => row.credit)
        .sort(),
      latest: latest.get(facts.id),
    };
  });
}

export const hasEdits = ({ dataDigest, latest }: CityDraft) =>
  dataDigest !== (latest?.data_digest ?? '');
