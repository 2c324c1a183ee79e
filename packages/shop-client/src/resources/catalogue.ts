import type { Page } from '@shop/core/api/common';
import type {
  CreateDeliveryOptionInput,
  DeliveryOption,
  UpdateDeliveryOptionInput,
} from '@shop/core/api/delivery';
import type { Photo } from '@shop/core/api/photos';
import type { CreateProductInput, Product, UpdateProductInput } from '@shop/core/api/products';
import type { HttpClient } from '../HttpClient.ts';

export interface CatalogueResource {
  listProducts(): Promise<Page<Product>>;
  getProduct(id: string): Promise<Product>;
  createProduct(input: CreateProductInput): Promise<Product>;
  updateProduct(id: string, input: UpdateProductInput): Promise<Product>;
  deleteProduct(id: string): Promise<void>;
  uploadPhoto(path: string): Promise<Photo>;
  downloadPhoto(id: string, path: string): Promise<void>;
  listDeliveryOptions(): Promise<Page<DeliveryOption>>;
  getDeliveryOption(id: string): Promise<DeliveryOption>;
  createDeliveryOption(input: CreateDeliveryOptionInput): Promise<DeliveryOption>;
  updateDeliveryOption(id: string, input: UpdateDeliveryOptionInput): Promise<DeliveryOption>;
  deleteDeliveryOption(id: string): Promise<void>;
}

export function createCatalogueResource(http: HttpClient): CatalogueResource {
  return {
    listProducts: () => http.get('/products'),
    getProduct: (id) => http.get(`/products/${id}`),
    createProduct: (input) => http.post('/products', input),
    updateProduct: (id, input) => http.post(`/products/${id}`, input),
    deleteProduct: (id) => http.delete(`/products/${id}`),
    uploadPhoto: (path) => http.uploadFile('/photos', path),
    downloadPhoto: (id, path) => http.downloadFile(`/photos/${id}`, path),
    listDeliveryOptions: () => http.get('/delivery'),
    getDeliveryOption: (id) => http.get(`/delivery/${id}`),
    createDeliveryOption: (input) => http.post('/delivery', input),
    updateDeliveryOption: (id, input) => http.post(`/delivery/${id}`, input),
    deleteDeliveryOption: (id) => http.delete(`/delivery/${id}`),
  };
}
