const APP_SCHEME = /^(app|weibian):\/*/i;
const NOT_FOUND_ROUTE = '/not-found';

interface LinkRule {
  path: RegExp;
  /** The query parameters that are passed on; all others are dropped. */
  parameters?: string[];
  /** Defaults to the link's own path. */
  route?: string;
}

/** Every link that the app accepts. The first matching rule wins. */
const LINK_RULES: LinkRule[] = [
  { path: /^$/ },
  { path: /^(today|random)$/, parameters: ['classic'] },
  { path: /^passage\/[\w-]+$/, parameters: ['line'] },
  { path: /^search$/, parameters: ['q'] },
  { path: /^hunt$/, parameters: ['c'] },
  { path: /^recite$/, parameters: ['autoplay'] },
  { path: /^(browse|favorites|favorites\/[\w-]+|study|progress|famous-lines|excerpts|settings)$/ },
  { path: /^expo-sharing$/, route: '/backup?shared=1' },
  { path: /^/, route: NOT_FOUND_ROUTE },
];

/**
 * Returns the route of an `app://` or `weibian://` link, and any other URL unchanged. It never throws.
 * The query is encoded anew because expo-router would decode `q=a%26b` into two parameters.
 */
export function resolveDeepLink(url: string): string {
  if (!APP_SCHEME.test(url)) return url;
  const [location = ''] = url.replace(APP_SCHEME, '').split('#');
  const [rawPath = '', ...queryParts] = location.split('?');
  const path = rawPath.replace(/\/$/, '').toLowerCase();
  const rule = LINK_RULES.find((candidate) => candidate.path.test(path));
  if (rule?.route) return rule.route;

  const parameters = [...new URLSearchParams(queryParts.join('?'))];
  const acceptedParameters = Object.fromEntries(
    parameters.filter(([name]) => rule?.parameters?.includes(name)),
  );
  const query = new URLSearchParams(acceptedParameters).toString();
  return `/${path}${query ? `?${query}` : ''}`;
}
