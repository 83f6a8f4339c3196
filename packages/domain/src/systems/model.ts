export interface TestedSystem {
  id: string;
  maker: string;
  reference: string;
}
