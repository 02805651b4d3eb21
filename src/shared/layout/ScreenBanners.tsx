import { createContext, use, type ReactNode } from 'react';

const BannersContext = createContext<ReactNode>(null);

/** Supplies the app-wide bars that every screen shows directly under its header. */
export function ScreenBannerProvider({
  banners,
  children,
}: {
  banners: ReactNode;
  children: ReactNode;
}) {
  return <BannersContext value={banners}>{children}</BannersContext>;
}

export function ScreenBanners() {
  return use(BannersContext);
}
