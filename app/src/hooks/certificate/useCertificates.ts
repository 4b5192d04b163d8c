import type { UseQueryResult } from "@tanstack/react-query";
import { getCertificate, listCertificates } from "@/data/certificates";
import type { StoredCertificate } from "@/data/schema";
import { useStoredQuery } from "../storage/useStoredQuery";

export function useCertificates(): UseQueryResult<StoredCertificate[]> {
  return useStoredQuery(["certificates"], listCertificates);
}

export function useCertificate(tourId: string): UseQueryResult<StoredCertificate | null> {
  return useStoredQuery(["certificate", tourId], (db, userId) => getCertificate(db, userId, tourId));
}
