import { getCurrentAccount } from '../lib/accountsApi';
import type { PdfBrand } from '../lib/pdf/pdfPage';
import { useApiClient, useDevice } from './useAppServices';
import { useInstitute } from './useSession';

const LOGO_PATH = 'exports/logo';

/** The logo is embedded, because on iOS expo-print shows no local file and does not wait for a remote one. */
export function usePdfBrandLoader(): () => Promise<PdfBrand> {
  const apiClient = useApiClient();
  const { files } = useDevice();
  const { name, logoUrl } = useInstitute();

  return async () => {
    // The stored profile's signed URL may have expired.
    const currentUrl = logoUrl && (await getCurrentAccount(apiClient)).institute?.logoUrl;
    if (!currentUrl) return { name, logoDataUri: null };

    const base64 = await files.readBase64(
      await files.download(apiClient.resolveFileUrl(currentUrl), LOGO_PATH),
    );
    await files.remove(LOGO_PATH);
    return {
      name,
      logoDataUri: `data:image/${currentUrl.includes('.png?') ? 'png' : 'jpeg'};base64,${base64}`,
    };
  };
}
