import type { CertificateList } from '@datacairn/core/api';
import { linkedInUrl, profileEntry } from '@datacairn/core/certificate';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runSql } from '../test/database';
import { openTestServer, serverForTests } from '../test/test-server';

const server = await serverForTests();
const { visitor } = server;
const learner = await server.signIn();
const certificate = await learner.earnCertificate('<b>&"x"</b> {{date}}');

const page = (url: string, headers = {}) => server.app.inject({ url, headers });

test('a certificate keeps its name after a rename', async () => {
  await learner.put('/me', { display_name: 'Someone Else' });
  expect((await learner.get<CertificateList>('/certificates')).body.certificates).toEqual([
    certificate,
  ]);
});

test('a certificate earned before Onboarding takes the first name given', async () => {
  const hasty = await server.signIn();
  await hasty.submit(await hasty.startExam(), 20);
  await hasty.put('/me', { display_name: 'First' });
  await hasty.put('/me', { display_name: 'Second' });
  expect((await hasty.get('/certificates')).body).toMatchObject({
    certificates: [{ issued_name: 'First' }],
  });
});

test("a January certificate goes to a profile with month 1 and this learner's link", () => {
  const { searchParams } = new URL(linkedInUrl(profileEntry(certificate, 'en')));
  expect(Object.fromEntries(searchParams)).toEqual({
    startTask: 'CERTIFICATION_NAME',
    name: 'The free course',
    organizationName: 'Datacairn',
    issueYear: '2026',
    issueMonth: '1',
    certUrl: `https://learn.example.test/verify/${certificate.code}`,
    certId: certificate.code,
  });
});

test('the PDF downloads under a sensible name', async () => {
  const { headers, bytes } = await learner.get(`/certificates/${certificate.id}/pdf`);
  expect(headers['content-type']).toBe('application/pdf');
  expect(headers['content-disposition']).toMatch(
    new RegExp(`^attachment; filename="?Datacairn-The-free-course-${certificate.code}.pdf`),
  );
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a certificate that the operator revoked is neither listed nor drawn, and the pass stays final', async () => {
  const cheat = await server.signIn();
  const { id, code, course_id } = await cheat.earnCertificate('Cheat');
  await runSql(server.databaseUrl, `UPDATE certificates SET revoked = true WHERE code = '${code}'`);
  expect((await cheat.get('/certificates')).body).toEqual({ certificates: [] });
  expect((await cheat.get(`/certificates/${id}/pdf`)).code).toBe('not_found');
  expect((await cheat.get(`/exams/${course_id}`)).body).toMatchObject({ status: 'passed' });
});

describe('verifying', () => {
  test('reads a code however it was typed, and tells only what the certificate shows', async () => {
    const { code, issued_name, course_title, issued_at } = certificate;
    const typed = `${code.slice(0, 5)} - ${code.slice(5)}`
      .toLowerCase()
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');
    const { body } = await visitor.get(`/verify/${encodeURIComponent(typed)}`);
    expect(body).toEqual({ status: 'valid', code, issued_name, course_title, issued_at });
  });

  test.each(['0000000000', 'short', '%00'])('does not find %s', async (code) => {
    expect((await visitor.get(`/verify/${code}`)).body).toEqual({ status: 'not_found' });
  });

  test('leads a link with a stray % to the page', async () => {
    const { headers } = await server.app.inject('/verify/ABCDE12345%');
    expect(headers.location).toBe('/verify?code=ABCDE12345%25');
  });

  test('is limited to 60 look-ups a minute an IP address, on the page and the API together', async () => {
    const lookUp = async (url: string, index: number) => {
      const headers = { 'x-forwarded-for': `198.51.100.${index}` };
      return (await server.app.inject({ url, headers, remoteAddress: '192.0.2.7' })).statusCode;
    };
    const allowed = await Promise.all(range(60).map((index) => lookUp('/api/verify/x', index)));
    expect(new Set(allowed)).toEqual(new Set([200]));
    expect([await lookUp('/api/verify/x', 61), await lookUp('/verify/x', 62)]).toEqual([429, 429]);
    expect((await visitor.get('/verify/x')).status).toBe(200);
    server.clock.advance({ minutes: 1 });
    expect(await lookUp('/api/verify/x', 63)).toBe(200);
  });

  test('counts each visitor behind a trusted proxy apart', async () => {
    const proxied = await openTestServer(server.databaseUrl, {
      environment: { TRUST_PROXY: 'true' },
    });
    onTestFinished(() => proxied.app.close());
    const lookUp = async (ip: string) =>
      (await proxied.visitor.call('GET', '/verify/x', { headers: { 'x-forwarded-for': ip } }))
        .status;
    await Promise.all(range(60).map(() => lookUp('198.51.100.1')));
    expect([await lookUp('198.51.100.1'), await lookUp('198.51.100.2')]).toEqual([429, 200]);
  });
});

describe('the verification page', () => {
  test('is small, has no script, is never cached and keeps a name as text', async () => {
    const { body, headers, rawPayload } = await page(`/verify/${certificate.code}`);
    expect(body).toContain('>Valid</h1>');
    expect(body).toContain(
      '<meta property="og:description" content="&lt;b&gt;&amp;&quot;x&quot;&lt;/b&gt; {{date}} passed',
    );
    expect(body).toContain('on 15 January 2026.');
    expect(body).not.toMatch(/<b>|<script/);
    expect(headers['cache-control']).toBe('no-store');
    expect(headers['content-security-policy']).toContain("default-src 'none'");
    expect(rawPayload.length).toBeLessThan(30_000);
  });

  test('looks up what is pasted into its field, even the whole link', async () => {
    expect((await page('/verify')).body).toContain('>Verify a certificate</h1>');
    expect((await page(`/verify?code=${encodeURIComponent(certificate.url)}`)).body).toContain(
      '>Valid</h1>',
    );
  });

  test('answers for a code of any length', async () => {
    expect((await page(`/verify/${'A'.repeat(500)}`)).body).toContain('Not found / revoked');
  });

  test("follows the browser's language, unless the link names one", async () => {
    const german = { 'accept-language': 'xx, en;q=0.5, de-CH;q=0.9' };
    expect((await page(`/verify/${certificate.code}`, german)).body).toMatch(
      /lang="de".*Kurs 1.*15\. Januar 2026/s,
    );
    expect((await page('/verify?lang=ar', german)).body).toContain('<html lang="ar" dir="rtl">');
  });

  test('reads the same for a revoked certificate as for none', async () => {
    const leaver = await server.signIn();
    const { code } = await leaver.earnCertificate('Leaver');
    await leaver.call('DELETE', '/me');
    const { body } = await page(`/verify/${code}`);
    expect(body).toContain('Not found / revoked');
    expect(body).toBe((await page('/verify/0000000000')).body);
  });
});
