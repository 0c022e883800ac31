import { router } from 'expo-router';

/** A screen opened from a link has nothing under it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const openPost = (id: string) => router.navigate(`/post/${id}`);

export const openWatcher = (id: string) => router.navigate(`/watcher/${id}`);
